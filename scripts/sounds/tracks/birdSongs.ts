import times from "lodash/times";
import type { Random } from "../random";

export type Syllable = {
	contourHz: number[];
	durationSec: number;
	gapSec: number;
	/** Depth of a fast frequency modulation, as a fraction of the frequency. */
	vibratoDepth?: number;
};

/** Slow, low glides followed by a short, high twitter. */
export function composeBlackbirdPhrase(random: Random): Syllable[] {
	const glides = times(Math.round(random(4, 7)), () => {
		const centerHz = random(1600, 2700);
		return {
			contourHz: times(4, () => centerHz * random(0.87, 1.15)),
			durationSec: random(0.11, 0.32),
			gapSec: random(0.02, 0.09),
			vibratoDepth: Math.max(0, random(-0.06, 0.04)),
		};
	});
	const twitter = times(Math.round(random(2, 5)), () => ({
		contourHz: times(3, () => random(3200, 5400)),
		durationSec: random(0.04, 0.09),
		gapSec: 0.03,
	}));
	return [...glides, ...twitter];
}

/** Three trills, each lower and slower than the previous one, and a final flourish. */
export function composeChaffinchPhrase(random: Random): Syllable[] {
	const trills = [5400, 4500, 3700].flatMap((topHz, trillIndex) =>
		times(Math.round(random(4, 8)), () => ({
			contourHz: [topHz * 0.9, topHz, topHz * 0.72, topHz * 0.62],
			durationSec: 0.045 + 0.012 * trillIndex,
			gapSec: 0.032,
		})),
	);
	const flourish = { contourHz: [2800, 4800, 3400, 2300], durationSec: 0.24, gapSec: 0 };
	return [...trills, { ...flourish, vibratoDepth: 0.05 }];
}

/** A descending series of slurred whistles. */
export function composeWarblerPhrase(random: Random): Syllable[] {
	const syllableCount = Math.round(random(11, 17));
	return times(syllableCount, (index) => {
		const centerHz = (4900 - (2200 * index) / syllableCount) * random(0.95, 1.05);
		return {
			contourHz: [centerHz * 1.1, centerHz * 0.84, centerHz * 1.04],
			durationSec: 0.08 + 0.005 * index,
			gapSec: 0.055,
		};
	});
}

/** A repeated pair of notes, high then low. */
export function composeGreatTitPhrase(random: Random): Syllable[] {
	return times(Math.round(random(3, 6)), () => [
		{ contourHz: [4300, 4700, 4600], durationSec: 0.1, gapSec: 0.05 },
		{ contourHz: [3500, 3300, 3250], durationSec: 0.14, gapSec: 0.13 },
	]).flat();
}

/** Two or three groups of three low notes, the second of which is the longest. */
export function composeDovePhrase(random: Random): Syllable[] {
	return times(Math.round(random(2, 3)), () => [
		{ contourHz: [470, 540, 520], durationSec: 0.24, gapSec: 0.09 },
		{ contourHz: [490, 560, 535, 480], durationSec: 0.5, gapSec: 0.2 },
		{ contourHz: [470, 500, 440], durationSec: 0.2, gapSec: 0.5 },
	]).flat();
}
