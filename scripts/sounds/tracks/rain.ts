import sumBy from "lodash/sumBy";
import times from "lodash/times";
import { createBubble } from "../bubble";
import { applyEffects } from "../effects";
import { createRandom, type Random, sampleLogUniform } from "../random";
import { applyGain, createModulator, createSignal, distributeEvents, mixLayers } from "../signal";

const SEED = 11;
const LOOP_SEC = 36;
const MODE_COUNT = 4;
const ATTACK_DECAY_RATIO = 0.3;

type Surface = { minHz: number; maxHz: number; decaySec: number; noiseGain: number };

const GROUND: Surface = { minHz: 1500, maxHz: 9000, decaySec: 0.0004, noiseGain: 3 };
const LEAF: Surface = { minHz: 800, maxHz: 4200, decaySec: 0.002, noiseGain: 2 };
const AWNING: Surface = { minHz: 220, maxHz: 1000, decaySec: 0.007, noiseGain: 1.2 };

/** An impact: a noise burst and MODE_COUNT resonances of the surface, with one decay. */
function createDrop(random: Random, surface: Surface): Float32Array {
	const modesHz = times(MODE_COUNT, () => sampleLogUniform(random, surface.minHz, surface.maxHz));
	const decaySec = surface.decaySec * random(0.6, 1.5);
	return createSignal(6 * decaySec, (timeSec) => {
		const resonance = sumBy(modesHz, (modeHz) => Math.sin(2 * Math.PI * modeHz * timeSec));
		const envelope =
			Math.min(1, timeSec / (ATTACK_DECAY_RATIO * decaySec)) * Math.exp(-timeSec / decaySec);
		return envelope * (resonance + surface.noiseGain * random(-1, 1));
	});
}

export function renderRain(): Float32Array {
	const random = createRandom(SEED);
	const getIntensity = createModulator(random, LOOP_SEC, { rateHz: 0.3, depthDb: 1.6 });
	const getGustGain = createModulator(random, LOOP_SEC, { rateHz: 0.6, depthDb: 1.5 });
	const noise = applyGain(
		createSignal(LOOP_SEC, () => random(-1, 1)),
		getIntensity,
	);
	const ground = distributeEvents(random, LOOP_SEC, 1400, () => createDrop(random, GROUND));
	const leaves = distributeEvents(random, LOOP_SEC, 70, () => createDrop(random, LEAF));
	const awning = distributeEvents(random, LOOP_SEC, 24, () => createDrop(random, AWNING));
	const puddles = distributeEvents(random, LOOP_SEC, 9, () =>
		createBubble(sampleLogUniform(random, 1, 4), random(0.05, 0.16)),
	);
	return mixLayers(LOOP_SEC, [
		{
			levelDb: -31,
			signal: applyEffects(noise, "highpass 70 bass 6 250 lowpass -1 900 lowpass 6000"),
		},
		{
			levelDb: -34,
			signal: applyGain(applyEffects(ground, "lowpass 6500 reverb 30"), getIntensity),
		},
		{
			levelDb: -35,
			signal: applyGain(applyEffects(leaves, "lowpass 7000 reverb 35"), getGustGain),
		},
		{ levelDb: -35, signal: applyEffects(awning, "highpass 150 lowpass 2800 reverb 30") },
		{ levelDb: -39, signal: applyEffects(puddles, "reverb 45") },
	]);
}
