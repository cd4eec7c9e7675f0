import { createSignal } from "./signal";

/** Minnaert resonance: frequency times radius is constant for an air bubble in water. */
const MINNAERT_HZ_MM = 3260;
const DURATION_TIME_CONSTANTS = 6;

/** A damped sine whose frequency rises by `riseRatio` per time constant as the bubble surfaces. */
export function createBubble(radiusMm: number, riseRatio: number): Float32Array {
	const frequencyHz = MINNAERT_HZ_MM / radiusMm;
	const decaySec = 1 / (0.043 * frequencyHz + 0.0014 * frequencyHz ** 1.5);
	return createSignal(DURATION_TIME_CONSTANTS * decaySec, (timeSec) => {
		const cycleCount = frequencyHz * timeSec * (1 + (riseRatio * timeSec) / (2 * decaySec));
		const envelope = Math.min(1, cycleCount) * Math.exp(-timeSec / decaySec);
		return envelope * Math.sin(2 * Math.PI * cycleCount);
	});
}
