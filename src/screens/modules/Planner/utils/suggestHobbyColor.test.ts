import { HOBBY_COLORS } from "@/theme/colors";
import { suggestHobbyColor } from "./suggestHobbyColor";

function listSuggestions(hobbyCount) {
	const colors = [];
	while (colors.length < hobbyCount) {
		colors.push(suggestHobbyColor(colors));
	}
	return colors;
}

test("the first three hobbies get colors that are far apart", () => {
	expect(listSuggestions(3)).toEqual([HOBBY_COLORS.orange, HOBBY_COLORS.blue, HOBBY_COLORS.olive]);
});

test("every color is suggested before any is repeated", () => {
	const allColors = Object.values(HOBBY_COLORS);

	expect(new Set(listSuggestions(allColors.length))).toEqual(new Set(allColors));
});
