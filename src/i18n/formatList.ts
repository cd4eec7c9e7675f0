import { getText } from "./getText";

/** Returns "A", "A and B" or "A, B and C". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[]): string {
	const last = items.at(-1) ?? "";
	return items.length < 2
		? last
		: getText("common.list", { rest: items.slice(0, -1).join(", "), last });
}

/** Joins the non-empty parts of a caption with a middle dot. */
export function joinCaption(...parts: (string | false | null)[]): string {
	return parts.filter(Boolean).join(" · ");
}
