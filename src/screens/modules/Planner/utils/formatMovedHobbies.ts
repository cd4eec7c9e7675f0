import isEqual from "lodash/isEqual";
import { formatWeekdays } from "@/i18n/formatHobby";
import { formatList } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import { selectActiveHobbies, selectHobby } from "@/store/selectors/hobbySelectors";
import type { UserState } from "@/store/userStore";

const MAX_NAME_COUNT = 3;

/** Describes the other hobbies whose weekdays an action on `editedHobbyId` changed, if any. */
export function formatMovedHobbies(
	before: UserState,
	after: UserState,
	editedHobbyId: string,
): string | null {
	const movedHobbies = selectActiveHobbies(after).filter(
		({ id, weekdays }) =>
			id !== editedHobbyId && !isEqual(weekdays, selectHobby(before, id)?.weekdays),
	);
	const [hobby] = movedHobbies;
	if (!hobby) {
		return null;
	}
	if (movedHobbies.length > MAX_NAME_COUNT) {
		return getText("editor.manyHobbiesMove", { hobbyCount: movedHobbies.length });
	}
	if (movedHobbies.length > 1) {
		return getText("editor.hobbiesMove", {
			names: formatList(movedHobbies.map(({ name }) => name)),
		});
	}
	return getText(
		hobby.scheduleStartDate > after.today ? "editor.hobbyMovesNextWeek" : "editor.hobbyMoves",
		{ name: hobby.name, weekdays: formatWeekdays(hobby.weekdays) },
	);
}
