import { containsAllTerms, normalizeText, parseSearchTerms } from "./searchTerms";

function isMatch(query, note) {
	return containsAllTerms(normalizeText(note), parseSearchTerms(query));
}

test.each([
	["case", "BLUES", "Slow blues"],
	["an accent in the note", "etude", "Étude no. 3"],
	["an accent in the query", "étude", "Etude no. 3"],
	["a decomposed accent", "caf\u00E9", "cafe\u0301"],
	["stacked accents", "pho", "Phở"],
	["a stroke", "lodz", "Łódź"],
	["sharp s", "strasse", "Straße"],
	["a dotted capital I", "iznik", "İznik tiles"],
	["a final sigma", "ΜΟΥΣ", "μουσική"],
	["a curly apostrophe", "didn’t", "It didn't crack"],
	["quotes around the query", "“slow blues”", "Slow blues"],
	["punctuation between words", "kiln, handle.", "The handle survived the kiln"],
	["extra spaces", "  slow   blues ", "Slow blues"],
	["word order and line breaks", "blues slow", "Slow\nblues"],
])("a search ignores %s", (_difference, query, note) => {
	expect(isMatch(query, note)).toBe(true);
});

test("a note that lacks one of the words does not match", () => {
	expect(isMatch("slow jazz", "Slow blues")).toBe(false);
});

test("a blank query has no terms", () => {
	expect(parseSearchTerms(" \n")).toEqual([]);
});
