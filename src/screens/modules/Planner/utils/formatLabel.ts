import { getText } from "@/i18n/getText";
import type { Availability } from "@/store/selectors/planGridSelectors";

/** Joins the non-empty parts of an accessibility label with commas. */
export function joinLabel(...parts: (string | false | null)[]): string {
	return parts.filter(Boolean).join(", ");
}

/** Returns "Not free", "Time off" or "Paused", and null for an available date. */
export function formatAvailability(availability: Availability): string | null {
	return availability === "available" ? null : getText(`plan.availability.${availability}`);
}
