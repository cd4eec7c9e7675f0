/** Returns a uniformly distributed number in [min, max). */
export type Random = (min: number, max: number) => number;

/** A 32-bit linear congruential generator. Math.random cannot be seeded. */
export function createRandom(seed: number): Random {
	let state = seed;
	return (min, max) => {
		state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
		return min + (state / 2 ** 32) * (max - min);
	};
}

/** Returns a number in [min, max) for which every octave is equally probable. */
export function sampleLogUniform(random: Random, min: number, max: number): number {
	return min * (max / min) ** random(0, 1);
}
