import { HOME_URL } from "@/domain/links";
import type { en } from "@/i18n/en";
import { getText } from "@/i18n/getText";
import type { NoticePage, WidgetPages } from "@/services/widget";
import { buildCameraLink } from "./widgetLinks";

type NoticeName = keyof typeof en.widget.notices;

export function buildNoticePages(
	name: NoticeName,
	{ hasCamera }: { hasCamera: boolean },
): WidgetPages {
	const page: NoticePage = {
		kind: "notice",
		title: getText("common.appName"),
		homeUrl: HOME_URL,
		heading: getText(`widget.notices.${name}.heading`),
		message: getText(`widget.notices.${name}.message`),
		...(hasCamera && { cameraLink: buildCameraLink() }),
	};
	return { medium: page, large: page };
}

export function buildSignedOutPages(): WidgetPages {
	return buildNoticePages("signedOut", { hasCamera: false });
}
