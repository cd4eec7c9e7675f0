import { mergeNotes } from "./mergeNotes";

test.each([
	["two new notes", "", "a", "b", "a\nb"],
	["two added lines", "x", "x\na", "x\nb", "x\na\nb"],
	["the same added line", "x", "x\na", "x\na\nb", "x\na\nb"],
	["an added line that repeats an old one", "x", "x\na", "x\nx", "x\na\nx"],
	["a correction and an added line", "x\ny", "x\ny\na", "x\nz", "x\na\nz"],
	["two corrections of one line", "x", "a", "b", "a\nb"],
	["an edit and an undone edit", "x", "a", "x", "a"],
	["an edit and an erasure", "x", "x\na", "", "x\na"],
	["an erasure and an undone edit", "x", "", "x", ""],
])("merges %s", (_description, base, earliest, latest, expected) => {
	expect(mergeNotes(base, earliest, latest)).toBe(expected);
});
