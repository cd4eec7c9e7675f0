import { LINK_PREFIX, RESET_PASSWORD_PATH } from "@whittle/contract/links";

export type Link =
	| { target: "home" | "focus" | "camera" }
	| { target: "session"; sessionId: string }
	| { target: "resetPassword"; token: string };

export const HOME_URL = `${LINK_PREFIX}home`;
export const FOCUS_URL = `${LINK_PREFIX}focus`;
export const CAMERA_URL = `${LINK_PREFIX}camera`;

export function buildSessionUrl(sessionId: string): string {
	return `${LINK_PREFIX}session/${sessionId}`;
}

/** Returns null for a `url` that names no screen of the app. */
export function parseLink(url: string): Link | null {
	if (!url.startsWith(LINK_PREFIX)) {
		return null;
	}
	const [path = "", query = ""] = url.slice(LINK_PREFIX.length).split("?");
	const [target, sessionId] = path.split("/").filter(Boolean);
	switch (target) {
		case "home":
		case "focus":
		case "camera":
			return { target };
		case "session":
			return sessionId ? { target, sessionId } : null;
		case RESET_PASSWORD_PATH:
			return { target: "resetPassword", token: new URLSearchParams(query).get("token") ?? "" };
		default:
			return null;
	}
}
