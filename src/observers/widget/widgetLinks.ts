import { buildSessionUrl, CAMERA_URL } from "@/domain/links";
import { getText } from "@/i18n/getText";
import type { WidgetLink } from "@/services/widget";
import type { WidgetSession } from "./selectWidgetPlan";

export function buildCameraLink(): WidgetLink {
	return { url: CAMERA_URL, label: getText("widget.openCamera") };
}

export function buildSessionLink({ id, name }: WidgetSession, day: string): WidgetLink {
	return {
		url: buildSessionUrl(id),
		label: getText("widget.openSession", { name, day }),
	};
}
