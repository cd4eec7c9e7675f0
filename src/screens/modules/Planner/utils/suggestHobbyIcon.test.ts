import { suggestHobbyIcon } from "./suggestHobbyIcon";

test.each([
	["Knitting", "sheep"],
	["Classical piano", "piano"],
	["  ELECTRIC   guitar", "guitar-electric"],
	["Spanish guitar", "guitar-acoustic"],
	["Double bass", "violin"],
	["French horn", "trumpet"],
	["Song writing", "music-clef-treble"],
	["Film photography", "camera"],
	["Wood carving", "carving-knife"],
	["Macramé", "sheep"],
	["Cross-stitch", "embroidery-hoop"],
])("suggests for %p the icon %s", (hobbyName, expectedIcon) => {
	expect(suggestHobbyIcon(hobbyName)).toBe(expectedIcon);
});

test.each(["", "Juggling", "Darts", "Practising"])("suggests no icon for %p", (hobbyName) => {
	expect(suggestHobbyIcon(hobbyName)).toBeNull();
});
