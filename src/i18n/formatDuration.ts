import { getText } from "./getText";

/** Returns "45 s", "40 min" or "1 h 25 min", and "—" for an unknown duration. */
export function formatDuration(durationSec: number | null): string {
	if (durationSec === null) {
		return getText("duration.unknown");
	}
	if (durationSec < 60) {
		return getText("duration.seconds", { seconds: durationSec });
	}
	const totalMinutes = Math.round(durationSec / 60);
	const hours = Math.floor(totalMinutes / 60);
	const minutes = totalMinutes % 60;
	if (hours === 0) {
		return getText("duration.minutes", { minutes });
	}
	return getText(minutes === 0 ? "duration.hours" : "duration.hoursAndMinutes", { hours, minutes });
}
