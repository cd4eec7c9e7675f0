import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import { formatWeekdays } from "@/i18n/formatHobby";
import { formatList } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";

export function formatMovedHobbies(
	movedHobbies: readonly Hobby[],
	today: CalendarDate,
): string | null {
	const [hobby] = movedHobbies;
	if (!hobby) {
		return null;
	}
	if (movedHobbies.length > 1) {
		return getText("editor.hobbiesMove", {
			names: formatList(movedHobbies.map(({ name }) => name)),
		});
	}
	return getText(
		hobby.scheduleStartDate > today ? "editor.hobbyMovesNextWeek" : "editor.hobbyMoves",
		{
			name: hobby.name,
			weekdays: formatWeekdays(hobby.weekdays),
		},
	);
}
