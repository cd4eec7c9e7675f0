import { MAX_DURATION_SEC, MIN_TYPED_DURATION_SEC } from "@whittle/contract/limits";

/** The digit zero of each script that phone keyboards type numbers in, from Arabic to Khmer. */
const ZERO_CODE_POINTS = [
	0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
	0x1040, 0x17e0,
];

const DURATION_PATTERN = /^(\d+)(?:\s*:\s*([0-5]\d))?$/;

/** Parses `mm` or `h:mm`. Returns null for other text, and for a value outside 1 min to 12 h. */
export function parseDurationSec(text: string): number | null {
	// NFKC maps full-width digits, colons and spaces to ASCII.
	const asciiText = Array.from(text.normalize("NFKC"), toAsciiDigit).join("");
	const [, first, second] = DURATION_PATTERN.exec(asciiText.trim()) ?? [];
	if (first === undefined) {
		return null;
	}
	const minuteCount = second === undefined ? Number(first) : Number(first) * 60 + Number(second);
	const durationSec = minuteCount * 60;
	return durationSec >= MIN_TYPED_DURATION_SEC && durationSec <= MAX_DURATION_SEC
		? durationSec
		: null;
}

function toAsciiDigit(character: string): string {
	const codePoint = character.charCodeAt(0);
	const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
	return zero === undefined ? character : String(codePoint - zero);
}
