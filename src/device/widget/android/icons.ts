import type { NoticeIcon } from "@/services/widget";

const CAMERA_PATH =
	"M9 4h6l2 3h2a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3v-7a3 3 0 0 1 3-3h2z" +
	"M12 9a4 4 0 0 0 0 8a4 4 0 0 0 0-8zM12 10.6a2.4 2.4 0 0 0 0 4.8a2.4 2.4 0 0 0 0-4.8z";

const NOTICE_PATHS: Record<NoticeIcon, string> = {
	airplane:
		"M21 10.5a1.5 1.5 0 0 1 0 3h-6l-5 8H8l2.5-8H5.5L4 16H2l1-4l-1-4h2l1.5 2.5h5L8 2.5h2l5 8z",
	calendar:
		"M6 3h12a3 3 0 0 1 3 3v12a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V6a3 3 0 0 1 3-3zM5 8v10l1 1h12l1-1V8z" +
		"M7 10.5h2v2H7zM11 10.5h2v2h-2zM15 10.5h2v2h-2zM7 14.5h2v2H7zM11 14.5h2v2h-2z",
};

export function buildNoticeSvg(icon: NoticeIcon, color: string): string {
	return buildFilledSvg(NOTICE_PATHS[icon], color);
}

export function buildCameraSvg(color: string): string {
	return buildFilledSvg(CAMERA_PATH, color);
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

function buildFilledSvg(path: string, color: string): string {
	return buildSvg(`<path d="${path}" fill="${color}" fill-rule="evenodd"/>`);
}

function buildSvg(content: string): string {
	return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">${content}</svg>`;
}
