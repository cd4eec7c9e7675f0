import deburr from "lodash/deburr";
import trim from "lodash/trim";

const PUNCTUATION = `"'.,;:!?`;

/** Returns `text` without the differences that a search ignores: case, accents and quote style. */
export function normalizeText(text: string): string {
	// NFKD separates accents from their letters. deburr removes them, and maps letters such as ø and ß.
	return (
		deburr(text.normalize("NFKD"))
			.toLowerCase()
			// toLowerCase maps Σ to ς at the end of a word, and a partly typed word ends elsewhere.
			.replace(/ς/g, "σ")
			.replace(/[‘’]/g, "'")
			.replace(/[“”„]/g, '"')
	);
}

/** Returns the normalized words of `query`, without quotes and punctuation around them. */
export function parseSearchTerms(query: string): string[] {
	const words = normalizeText(query).match(/\S+/g) ?? [];
	// A word of punctuation only, such as "?", is searched for as typed.
	return words.map((word) => trim(word, PUNCTUATION) || word);
}

/** Reports whether `normalizedText` contains each of `terms`, in any order. */
export function containsAllTerms(normalizedText: string, terms: readonly string[]): boolean {
	return terms.every((term) => normalizedText.includes(term));
}
