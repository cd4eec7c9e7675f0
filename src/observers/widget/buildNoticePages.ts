import { HOME_URL } from "@/domain/links";
import type { en } from "@/i18n/en";
import { getText } from "@/i18n/getText";
import type { NoticeIcon, NoticePage, WidgetPages } from "@/services/widget";
import { buildCameraLink } from "./widgetLinks";

type Notice = { icon: NoticeIcon; heading: string; message: string };

export function getNotice(name: keyof typeof en.widget.notices): Notice {
	return {
		icon: "calendar",
		heading: getText(`widget.notices.${name}.heading`),
		message: getText(`widget.notices.${name}.message`),
	};
}

export function buildNoticePages(
	{ icon, heading, message }: Notice,
	{ hasCamera }: { hasCamera: boolean },
): WidgetPages {
	const page: NoticePage = {
		kind: "notice",
		title: getText("common.appName"),
		homeUrl: HOME_URL,
		heading,
		message,
		...(hasCamera && { cameraLink: buildCameraLink() }),
	};
	return { medium: page, large: { ...page, icon } };
}
