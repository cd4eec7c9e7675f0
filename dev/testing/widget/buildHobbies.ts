import type { Weekday } from "@whittle/contract/primitives";
import { buildHobby } from "../builders";

/** Builds pinned hobbies that are listed in the order of the keys of `weekdaysByName`. */
export function buildHobbies(weekdaysByName: Record<string, Weekday[]>) {
	return Object.entries(weekdaysByName).map(([name, weekdays], index) =>
		buildHobby({ name, weekdays, createdAt: new Date(index).toISOString() }),
	);
}
