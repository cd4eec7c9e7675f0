import { DARK_COLORS, FIXED_COLORS, getShadeColor, HOBBY_COLORS, LIGHT_COLORS } from "./colors";

/** WCAG 2 relative luminance. */
function getLuminance(color) {
	const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
		const value = parseInt(hex, 16) / 255;
		return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
	const luminances = colors.map((color) => getLuminance(color) + 0.05);
	return Math.max(...luminances) / Math.min(...luminances);
}

test.each([
	["light", LIGHT_COLORS],
	["dark", DARK_COLORS],
])("every %s text color has a contrast of 4.5 on every background", (_scheme, colors) => {
	for (const foreground of ["text", "textMuted", "primary", "success", "warning", "error"]) {
		for (const background of ["background", "surface", "fill", "primaryContainer"]) {
			expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
		}
	}
});

test.each(Object.entries(HOBBY_COLORS))(
	"white has a contrast of 4.5 on the shade of %s",
	(_name, color) => {
		expect(getContrastRatio(FIXED_COLORS.white, getShadeColor(color))).toBeGreaterThanOrEqual(4.5);
	},
);
