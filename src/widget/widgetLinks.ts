import { LINK_PREFIX } from "@whittle/contract/links";
import { getText } from "@/i18n/getText";
import type { WidgetLink } from "@/services/widget";
import type { WidgetSession } from "./selectWidgetPlan";

export const HOME_URL = `${LINK_PREFIX}home`;

export function buildCameraLink(): WidgetLink {
	return { url: `${LINK_PREFIX}camera`, label: getText("widget.openCamera") };
}

export function buildSessionLink({ id, name }: WidgetSession, day: string): WidgetLink {
	return {
		url: `${LINK_PREFIX}session/${id}`,
		label: getText("widget.openSession", { name, day }),
	};
}
