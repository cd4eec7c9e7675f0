import { createBubble } from "../bubble";
import { applyEffects } from "../effects";
import { createRandom, type Random, sampleLogUniform } from "../random";
import {
	addToLoop,
	applyGain,
	createModulator,
	createSignal,
	distributeEvents,
	mixLayers,
} from "../signal";

const SEED = 23;
const LOOP_SEC = 36;
const GURGLES_PER_SEC = 4;

/** Each stream has its own fast gain modulation, so the spectrum shifts as in turbulent water. */
const BUBBLE_STREAMS = [
	{ minRadiusMm: 0.4, maxRadiusMm: 1.2, bubblesPerSec: 900, levelDb: -41 },
	{ minRadiusMm: 0.9, maxRadiusMm: 2.4, bubblesPerSec: 420, levelDb: -35 },
	{ minRadiusMm: 1.8, maxRadiusMm: 4.5, bubblesPerSec: 200, levelDb: -31 },
	{ minRadiusMm: 3.5, maxRadiusMm: 8, bubblesPerSec: 90, levelDb: -31 },
	{ minRadiusMm: 7, maxRadiusMm: 16, bubblesPerSec: 30, levelDb: -38 },
];

/** A burst of bubbles whose radius sweeps as a cavity fills or drains. */
function addGurgle(loop: Float32Array, random: Random, startSec: number): void {
	const durationSec = random(0.12, 0.45);
	const startRadiusMm = sampleLogUniform(random, 3.5, 10);
	const sweepRatio = random(0.5, 1.2);
	const gain = random(0.4, 1);
	for (let offsetSec = 0; offsetSec < durationSec; offsetSec += random(0.015, 0.07)) {
		const radiusMm = startRadiusMm * sweepRatio ** (offsetSec / durationSec) * random(0.8, 1.2);
		const bubble = createBubble(radiusMm, random(0.06, 0.2));
		addToLoop(loop, bubble, startSec + offsetSec, gain * random(0.3, 1));
	}
}

export function renderRiver(): Float32Array {
	const random = createRandom(SEED);
	const streamLayers = BUBBLE_STREAMS.map(
		({ minRadiusMm, maxRadiusMm, bubblesPerSec, levelDb }) => {
			const getGain = createModulator(random, LOOP_SEC, { rateHz: 7, depthDb: 6 });
			const bubbles = distributeEvents(random, LOOP_SEC, bubblesPerSec, () =>
				createBubble(sampleLogUniform(random, minRadiusMm, maxRadiusMm), random(0.02, 0.12)),
			);
			return { levelDb, signal: applyEffects(applyGain(bubbles, getGain), "reverb 20 60 60") };
		},
	);
	const gurgles = createSignal(LOOP_SEC, () => 0);
	for (let index = 0; index < LOOP_SEC * GURGLES_PER_SEC; index++) {
		addGurgle(gurgles, random, (index + random(0, 3)) / GURGLES_PER_SEC);
	}
	const getFlowGain = createModulator(random, LOOP_SEC, { rateHz: 0.7, depthDb: 2 });
	const flow = createSignal(LOOP_SEC, (timeSec) => random(-1, 1) * getFlowGain(timeSec));
	return mixLayers(LOOP_SEC, [
		...streamLayers,
		{ levelDb: -31, signal: applyEffects(gurgles, "highpass 150 reverb 25 60 60") },
		{ levelDb: -32, signal: applyEffects(flow, "highpass 90 lowpass -1 450 lowpass 4000") },
	]);
}
