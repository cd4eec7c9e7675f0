import { getText } from "./getText";

const SHORT_HOURS_THRESHOLD_SEC = 100 * 60;
const WHOLE_HOURS_THRESHOLD_SEC = 10 * 3600;

/** Like formatDuration, but rounded to the nearest hour from 10 h on. */
export function formatTotalDuration(totalSec: number | null): string {
	if (totalSec === null || totalSec < WHOLE_HOURS_THRESHOLD_SEC) {
		return formatDuration(totalSec);
	}
	return getText("duration.hours", { hours: Math.round(totalSec / 3600) });
}

/** Returns a label that fits above a bar: "45 s", "95m" or "2.5h". */
export function formatShortDuration(durationSec: number | null): string {
	if (durationSec === null || durationSec < 60) {
		return formatDuration(durationSec);
	}
	return durationSec < SHORT_HOURS_THRESHOLD_SEC
		? getText("duration.shortMinutes", { minutes: Math.round(durationSec / 60) })
		: getText("duration.shortHours", { hours: Math.round(durationSec / 360) / 10 });
}

/** Returns a timer's reading: "3:07", or "1:03:07" from one hour on. */
export function formatClock(totalSec: number): string {
	const padNumber = (value: number): string => String(value).padStart(2, "0");
	const hours = Math.floor(totalSec / 3600);
	const minutes = Math.floor(totalSec / 60) % 60;
	const seconds = padNumber(Math.floor(totalSec) % 60);
	return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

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
