import { MAX_DURATION_SEC, MIN_TYPED_DURATION_SEC } from "@whittle/contract/limits";
import sum from "lodash/sum";

/** The digit zero of each script that phone keyboards type numbers in, from Arabic to Khmer. */
const ZERO_CODE_POINTS = [
	0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
	0x1040, 0x17e0,
];

const NUMBER = "([0-9]+|[0-9]*[.][0-9]+)";
const HOURS = " ?(?:h|hrs?|hours?)[.]?";
const MINUTES = " ?(?:m|mins?|minutes?)[.]?";
const SECONDS = " ?(?:s|secs?|seconds?)[.]?";
const SEPARATOR = ",? ?(?:and )?";

/** `unitsSec` holds the seconds that each capture group of `pattern` counts. */
const FORMATS = [
	// 45, 90m, 45 min
	{ pattern: new RegExp(`^([0-9]+)(?:${MINUTES})?$`), unitsSec: [60] },
	// 1:30, :30, 1:30 h, 1:30:15
	{
		pattern: new RegExp(`^([0-9]*) ?: ?([0-5][0-9])(?::([0-5][0-9]))?(?:${HOURS})?$`),
		unitsSec: [3600, 60, 1],
	},
	// 1h30, 1 h 25 min, 1 hour and 5 minutes
	{
		pattern: new RegExp(`^([0-9]+)${HOURS}${SEPARATOR}([0-5]?[0-9])(?:${MINUTES})?$`),
		unitsSec: [3600, 60],
	},
	// 2 h, 1.5h, 2.5 min, 90 s
	{ pattern: new RegExp(`^${NUMBER}${HOURS}$`), unitsSec: [3600] },
	{ pattern: new RegExp(`^${NUMBER}${MINUTES}$`), unitsSec: [60] },
	{ pattern: new RegExp(`^${NUMBER}${SECONDS}$`), unitsSec: [1] },
];

/** `1.30` can mean 1 h 30 min, 1.3 h or 1.3 min. */
const AMBIGUOUS_PATTERN = /^[0-9]*[.][0-9]+$/;

export type DurationError = "ambiguous" | "outOfRange" | "unrecognized";

/** Parses any of FORMATS. Returns null for other text, and for a value outside 1 min to 12 h. */
export function parseDurationSec(text: string): number | null {
	const durationSec = matchDurationSec(normalizeText(text));
	return durationSec !== null && isWithinLimits(durationSec) ? durationSec : null;
}

/** Returns why parseDurationSec rejects `text`, or null if it accepts it. */
export function getDurationError(text: string): DurationError | null {
	const normalizedText = normalizeText(text);
	const durationSec = matchDurationSec(normalizedText);
	if (durationSec === null) {
		return AMBIGUOUS_PATTERN.test(normalizedText) ? "ambiguous" : "unrecognized";
	}
	return isWithinLimits(durationSec) ? null : "outOfRange";
}

function isWithinLimits(durationSec: number): boolean {
	return durationSec >= MIN_TYPED_DURATION_SEC && durationSec <= MAX_DURATION_SEC;
}

function matchDurationSec(normalizedText: string): number | null {
	for (const { pattern, unitsSec } of FORMATS) {
		const amounts = pattern.exec(normalizedText)?.slice(1);
		if (amounts) {
			return Math.round(
				sum(unitsSec.map((unitSec, index) => unitSec * Number(amounts[index] ?? 0))),
			);
		}
	}
	return null;
}

/** Returns lower-case ASCII with single spaces and decimal points, without a leading "~". */
function normalizeText(text: string): string {
	// NFKC maps full-width digits, letters, colons and spaces to ASCII.
	return Array.from(text.normalize("NFKC"), toAsciiDigit)
		.join("")
		.toLowerCase()
		.replace(/[,\u066b](?=[0-9])/g, ".")
		.replace(/^\s*~/, "")
		.replace(/\s+/g, " ")
		.trim();
}

function toAsciiDigit(character: string): string {
	const codePoint = character.charCodeAt(0);
	const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
	return zero === undefined ? character : String(codePoint - zero);
}
