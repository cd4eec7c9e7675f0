import escapeRegExp from "lodash/escapeRegExp";
import times from "lodash/times";
import toArray from "lodash/toArray";
import { normalizeText } from "./searchTerms";

/** About two lines, so that the first match is visible in a note of any length. */
const MAX_LEADING_CHARACTER_COUNT = 80;

export type TextSegment = { text: string; isMatch: boolean };

/**
 * Splits `note` into the segments that match one of the normalized `terms` and those that do not.
 * Line breaks become spaces, and an ellipsis replaces text far ahead of the first match.
 */
export function buildSnippet(note: string, terms: readonly string[]): TextSegment[] {
	// toArray keeps a combining accent with its letter, and the parts of an emoji together.
	const characters = toArray(note.trim().replace(/\s+/g, " "));
	const matchedIndexes = findMatchedIndexes(characters, terms);
	const segments = characters.map((text, index) => ({ text, isMatch: matchedIndexes.has(index) }));
	return mergeAdjacentSegments(truncateStart(segments));
}

function findMatchedIndexes(characters: readonly string[], terms: readonly string[]): Set<number> {
	const normalizedCharacters = characters.map(normalizeText);
	const normalizedText = normalizedCharacters.join("");
	// Normalizing can change a character's length: ß becomes ss.
	const characterIndexesByOffset = normalizedCharacters.flatMap((text, index) =>
		times(text.length, () => index),
	);
	const matches = terms.flatMap((term) => [
		...normalizedText.matchAll(new RegExp(escapeRegExp(term), "g")),
	]);
	return new Set(
		matches.flatMap((match) =>
			characterIndexesByOffset.slice(match.index, match.index + match[0].length),
		),
	);
}

/** Cuts at a space, unless the text ahead of the first match has none. */
function truncateStart(characters: readonly TextSegment[]): readonly TextSegment[] {
	const matchIndex = characters.findIndex(({ isMatch }) => isMatch);
	const minStartIndex = matchIndex - MAX_LEADING_CHARACTER_COUNT;
	if (minStartIndex <= 0) {
		return characters;
	}
	const spaceOffset = characters
		.slice(minStartIndex, matchIndex)
		.findIndex(({ text }) => text === " ");
	const startIndex = spaceOffset === -1 ? minStartIndex : minStartIndex + spaceOffset + 1;
	return [{ text: "…", isMatch: false }, ...characters.slice(startIndex)];
}

function mergeAdjacentSegments(segments: readonly TextSegment[]): TextSegment[] {
	const mergedSegments: TextSegment[] = [];
	for (const { text, isMatch } of segments) {
		const lastSegment = mergedSegments.at(-1);
		if (lastSegment?.isMatch === isMatch) {
			lastSegment.text += text;
		} else {
			mergedSegments.push({ text, isMatch });
		}
	}
	return mergedSegments;
}
