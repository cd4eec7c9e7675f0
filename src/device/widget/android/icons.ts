const CAMERA_PATH =
	"M9 4h6l2 3h2a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3v-7a3 3 0 0 1 3-3h2z" +
	"M12 9a4 4 0 0 0 0 8a4 4 0 0 0 0-8zM12 10.6a2.4 2.4 0 0 0 0 4.8a2.4 2.4 0 0 0 0-4.8z";

export function buildCameraSvg(color: string): string {
	return buildSvg(`<path d="${CAMERA_PATH}" fill="${color}" fill-rule="evenodd"/>`);
}

export function buildUncheckedSvg(color: string): string {
	return buildSvg(
		`<circle cx="12" cy="12" r="11" fill="none" stroke="${color}" stroke-width="1.7"/>`,
	);
}

export function buildCheckedSvg(color: string, markColor: string): string {
	return buildSvg(
		`<circle cx="12" cy="12" r="11.85" fill="${color}"/>
		<path d="M7 12.5l3.5 3.5l6.5-7.5" fill="none" stroke="${markColor}" stroke-width="1.7"
			stroke-linecap="round" stroke-linejoin="round"/>`,
	);
}

function buildSvg(content: string): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${content}</svg>`;
}
