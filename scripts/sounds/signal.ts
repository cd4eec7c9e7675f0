import times from "lodash/times";
import type { Random } from "./random";

/** The highest standard rate at which the five tracks fit in 15 MB. */
export const SAMPLE_RATE_HZ = 32_000;

export type TimeFunction = (timeSec: number) => number;

function convertDbToGain(levelDb: number): number {
	return 10 ** (levelDb / 20);
}

export function createSignal(durationSec: number, getSample: TimeFunction): Float32Array {
	const sampleCount = Math.round(durationSec * SAMPLE_RATE_HZ);
	return new Float32Array(sampleCount).map((_, index) => getSample(index / SAMPLE_RATE_HZ));
}

/** Cosine interpolation of equally spaced points. `progress` is from 0 to 1. */
export function interpolatePoints(points: number[], progress: number): number {
	const position = progress * (points.length - 1);
	const previous = points[Math.floor(position)] ?? 0;
	const next = points[Math.ceil(position)] ?? previous;
	return previous + ((next - previous) * (1 - Math.cos(Math.PI * (position % 1)))) / 2;
}

/** Returns a gain that varies smoothly within ±depthDb and has the period loopSec. */
export function createModulator(
	random: Random,
	loopSec: number,
	{ rateHz, depthDb }: { rateHz: number; depthDb: number },
): TimeFunction {
	const levelsDb = [0, ...times(Math.round(loopSec * rateHz), () => random(-depthDb, depthDb)), 0];
	return (timeSec) => convertDbToGain(interpolatePoints(levelsDb, (timeSec / loopSec) % 1));
}

/** Adds `signal` to `loop` in place. Samples past the end of `loop` wrap to its start. */
export function addToLoop(loop: Float32Array, signal: Float32Array, startSec = 0, gain = 1): void {
	const startIndex = Math.round(startSec * SAMPLE_RATE_HZ);
	signal.forEach((sample, offset) => {
		const index = (startIndex + offset) % loop.length;
		loop[index] = (loop[index] ?? 0) + sample * gain;
	});
}

/** Returns a loop of events at random times. Most have a low gain, as most sources are distant. */
export function distributeEvents(
	random: Random,
	loopSec: number,
	eventsPerSec: number,
	createEvent: () => Float32Array,
): Float32Array {
	const loop = createSignal(loopSec, () => 0);
	for (let index = 0; index < loopSec * eventsPerSec; index++) {
		addToLoop(loop, createEvent(), random(0, loopSec), 0.08 + random(0, 1) ** 4);
	}
	return loop;
}

export function applyGain(signal: Float32Array, getGain: TimeFunction): Float32Array {
	return signal.map((sample, index) => sample * getGain(index / SAMPLE_RATE_HZ));
}

/** Sums the layers, each scaled to an RMS level of levelDb relative to full scale. */
export function mixLayers(
	loopSec: number,
	layers: { levelDb: number; signal: Float32Array }[],
): Float32Array {
	const loop = createSignal(loopSec, () => 0);
	for (const { levelDb, signal } of layers) {
		const rms = Math.sqrt(signal.reduce((sum, sample) => sum + sample ** 2, 0) / signal.length);
		addToLoop(loop, signal, 0, convertDbToGain(levelDb) / rms);
	}
	return loop;
}
