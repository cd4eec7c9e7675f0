import deburr from "lodash/deburr";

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

/** Returns the normalized words of `query`. A blank query has none. */
export function parseSearchTerms(query: string): string[] {
	return normalizeText(query).match(/\S+/g) ?? [];
}

/** Reports whether `normalizedText` contains each of `terms`, in any order. */
export function containsAllTerms(normalizedText: string, terms: readonly string[]): boolean {
	return terms.every((term) => normalizedText.includes(term));
}
