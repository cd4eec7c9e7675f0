import times from "lodash/times";
import { createRandom, type Random } from "../sounds/random";
import { addToLoop, createSignal, SAMPLE_RATE_HZ } from "../sounds/signal";

const NOTE_DURATION_SEC = 2.5;
const STRING_DAMPING = 0.996;

/** Arpeggios of Am, F, C and G, as MIDI pitches. Each note is an eighth. */
const PITCHES = [
	[45, 52, 57, 60, 64, 60],
	[41, 48, 53, 57, 60, 57],
	[48, 52, 55, 60, 64, 60],
	[43, 50, 55, 59, 67, 59],
].flat();

export type Performance = { tempoBpm: number; maxDelaySec: number };

/** Returns a fingerpicked progression in which each note is up to `maxDelaySec` late. */
export function synthesizeGuitar({ tempoBpm, maxDelaySec }: Performance): Float32Array {
	const random = createRandom(tempoBpm);
	const intervalSec = 30 / tempoBpm;
	const signal = createSignal(PITCHES.length * intervalSec + NOTE_DURATION_SEC, () => 0);
	PITCHES.forEach((pitch, index) => {
		const startSec = index * intervalSec + random(0, maxDelaySec);
		addToLoop(signal, synthesizePluck(random, pitch), startSec, random(0.25, 0.35));
	});
	return signal;
}

/** Karplus-Strong synthesis: noise circulates through a delay line with a low-pass filter. */
function synthesizePluck(random: Random, pitch: number): Float32Array {
	const frequencyHz = 440 * 2 ** ((pitch - 69) / 12);
	const periodSampleCount = Math.round(SAMPLE_RATE_HZ / frequencyHz);
	const samples = createSignal(NOTE_DURATION_SEC, () => 0);
	samples.set(times(periodSampleCount, () => random(-1, 1)));
	for (let index = periodSampleCount; index < samples.length; index++) {
		const [first = 0, second = 0] = samples.subarray(index - periodSampleCount);
		samples[index] = (STRING_DAMPING * (first + second)) / 2;
	}
	return samples;
}
