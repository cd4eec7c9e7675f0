import fc from "fast-check";
import { buildSnippet } from "./buildSnippet";
import { parseSearchTerms } from "./searchTerms";

/** Returns the snippet with each match in brackets. */
function formatSnippet(note, query) {
	return buildSnippet(note, parseSearchTerms(query))
		.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
		.join("");
}

test.each([
	["Étude, then another étude", "etude", "[Étude], then another [étude]"],
	["Slow blues in A", "blues slow", "[Slow] [blues] in A"],
	["Große Straße", "strasse", "Große [Straße]"],
	["cafe\u0301 sketch", "cafe", "[cafe\u0301] sketch"],
	["👩‍🎨 new brush", "brush", "👩‍🎨 new [brush]"],
	["C# (slow)", "(slow", "C# [(slow])"],
])("marks the original text of %j for the query %j", (note, query, expected) => {
	expect(formatSnippet(note, query)).toBe(expected);
});

test("starts at a word near a match that is far into the note", () => {
	const note = `${"scales ".repeat(100)}then the bridge`;

	expect(formatSnippet(note, "bridge")).toBe(`…${"scales ".repeat(10)}then the [bridge]`);
});

test("replaces line breaks, which could push the match out of view", () => {
	expect(formatSnippet("One\n\n\nTwo", "two")).toBe("One [Two]");
});

test("keeps every character of a short note", () => {
	const textArbitrary = fc.string({ unit: fc.constantFrom(..."aeéÉßs\u0301İi🎸.(") });
	fc.assert(
		fc.property(textArbitrary, textArbitrary, (note, query) => {
			expect(formatSnippet(note, query).replace(/[[\]]/g, "")).toBe(note);
		}),
	);
});
