import { applyEffects } from "../effects";
import { createRandom, type Random } from "../random";
import {
	addToLoop,
	createModulator,
	createSignal,
	interpolatePoints,
	mixLayers,
	SAMPLE_RATE_HZ,
} from "../signal";
import * as songs from "./birdSongs";

const SEED = 37;
const LOOP_SEC = 56;
const VIBRATO_HZ = 70;
const SECOND_HARMONIC_GAIN = 0.07;
const PHRASE_ENVELOPE = [0.5, 1, 0.9, 0.45];

const NEAR_EFFECTS = "lowpass 8000 reverb 45 50 100 100 25 -5";
const FAR_EFFECTS = "lowpass 4200 reverb 65 40 100 100 40 3";

/** `phase` offsets a bird's phrases by a fraction of their interval, so the birds alternate. */
const BIRDS = [
	{ composePhrase: songs.composeBlackbirdPhrase, phraseCount: 7, phase: 0.22, levelDb: -31 },
	{ composePhrase: songs.composeChaffinchPhrase, phraseCount: 4, phase: 0.37, levelDb: -35 },
	{ composePhrase: songs.composeWarblerPhrase, phraseCount: 4, phase: 0.86, levelDb: -35 },
	{ composePhrase: songs.composeBlackbirdPhrase, phraseCount: 14, phase: 0.6, levelDb: -38 },
	{ composePhrase: songs.composeDovePhrase, phraseCount: 3, phase: 0.3, levelDb: -39 },
	{ composePhrase: songs.composeGreatTitPhrase, phraseCount: 6, phase: 0.7, levelDb: -41 },
	{ composePhrase: songs.composeChaffinchPhrase, phraseCount: 8, phase: 0.9, levelDb: -46 },
	{ composePhrase: songs.composeWarblerPhrase, phraseCount: 10, phase: 0.2, levelDb: -46 },
];
/** A bird below this level gets FAR_EFFECTS. */
const MIN_NEAR_LEVEL_DB = -36;

function renderSyllable(random: Random, syllable: songs.Syllable): Float32Array {
	const { contourHz, durationSec, vibratoDepth = 0 } = syllable;
	const detuneRatio = random(0.985, 1.015);
	const envelope = [0, random(0.6, 1), random(0.6, 1), random(0.4, 0.9), 0];
	let phaseRad = 0;
	return createSignal(durationSec, (timeSec) => {
		const progress = timeSec / durationSec;
		const vibratoRatio = 1 + vibratoDepth * Math.sin(2 * Math.PI * VIBRATO_HZ * timeSec);
		const frequencyHz = interpolatePoints(contourHz, progress) * detuneRatio * vibratoRatio;
		phaseRad += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
		const sample = Math.sin(phaseRad) + SECOND_HARMONIC_GAIN * Math.sin(2 * phaseRad);
		return sample * interpolatePoints(envelope, progress);
	});
}

function renderBird(random: Random, bird: (typeof BIRDS)[number]): Float32Array {
	const loop = createSignal(LOOP_SEC, () => 0);
	for (let phraseIndex = 0; phraseIndex < bird.phraseCount; phraseIndex++) {
		const phrase = bird.composePhrase(random);
		const phraseGain = random(0.7, 1);
		let startSec = ((phraseIndex + bird.phase + random(0, 0.3)) * LOOP_SEC) / bird.phraseCount;
		for (const [index, syllable] of phrase.entries()) {
			const gain = phraseGain * interpolatePoints(PHRASE_ENVELOPE, index / phrase.length);
			addToLoop(loop, renderSyllable(random, syllable), startSec, gain);
			startSec += syllable.durationSec + syllable.gapSec * random(0.85, 1.15);
		}
	}
	return applyEffects(loop, bird.levelDb < MIN_NEAR_LEVEL_DB ? FAR_EFFECTS : NEAR_EFFECTS);
}

export function renderBirds(): Float32Array {
	const random = createRandom(SEED);
	const getGustGain = createModulator(random, LOOP_SEC, { rateHz: 0.3, depthDb: 3.5 });
	const getRustleGain = createModulator(random, LOOP_SEC, { rateHz: 18, depthDb: 3 });
	const breeze = createSignal(LOOP_SEC, (timeSec) => random(-1, 1) * getGustGain(timeSec));
	const leaves = createSignal(
		LOOP_SEC,
		(timeSec) => random(-1, 1) * getGustGain(timeSec) * getRustleGain(timeSec),
	);
	return mixLayers(LOOP_SEC, [
		...BIRDS.map((bird) => ({ levelDb: bird.levelDb, signal: renderBird(random, bird) })),
		{ levelDb: -37, signal: applyEffects(breeze, "highpass 90 lowpass -1 300 lowpass 1500") },
		{ levelDb: -48, signal: applyEffects(leaves, "highpass 1200 lowpass -1 2500 lowpass 7000") },
	]);
}
