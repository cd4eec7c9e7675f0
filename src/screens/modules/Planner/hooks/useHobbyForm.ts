import { timeOfDaySchema, weekdaySchema } from "@whittle/contract/primitives";
import { type Hobby, hobbyDraftSchema } from "@whittle/contract/records";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useStore } from "zustand";
import { DEFAULT_REMINDER_TIME } from "@/domain/calendar/timeOfDay";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserState } from "@/hooks/useUserStore";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { DEFAULT_HOBBY_ICON } from "@/theme/hobbyIcons";
import { createFormResolver } from "@/utils/createFormResolver";
import { suggestHobbyColor } from "../utils/suggestHobbyColor";

const DEFAULT_PER_WEEK = 3;

const hobbyFormSchema = hobbyDraftSchema.safeExtend({
	reminderTime: timeOfDaySchema,
	dailyReminderTime: timeOfDaySchema.nullable(),
	unavailableWeekdays: weekdaySchema.array(),
});

export type HobbyFormValues = z.infer<typeof hobbyFormSchema>;
export type Starter = Pick<Hobby, "name" | "icon" | "color">;

/** Every field has a value in every mode, so switching modes back and forth loses no input. */
export function useHobbyForm(
	hobby: Hobby | undefined,
	starter?: Starter,
): UseFormReturn<HobbyFormValues> {
	const hobbies = useUserState(selectHobbies);
	const user = useUserState((state) => state.user);
	const lastDailyTime = useStore(useRuntime().preferences, (state) => state.lastDailyReminderTime);
	const { name, icon, color } = hobby ??
		starter ?? {
			name: "",
			icon: DEFAULT_HOBBY_ICON,
			color: suggestHobbyColor(hobbies.map(({ color }) => color)),
		};
	// Adding a hobby must not enable a daily reminder that the user disabled for other hobbies.
	const shouldEnableDailyTime =
		!hobby && !hobbies.some(({ reminderMode }) => reminderMode === "daily");

	return useForm({
		resolver: createFormResolver(hobbyFormSchema),
		// A change from another phone reaches the fields that the user has not edited.
		resetOptions: { keepDirtyValues: true },
		values: {
			name,
			color,
			icon,
			scheduleMode: hobby?.scheduleMode ?? "count",
			weekdays: hobby?.weekdays ?? [],
			perWeek: hobby?.perWeek ?? hobby?.weekdays.length ?? DEFAULT_PER_WEEK,
			reminderMode: hobby?.reminderMode ?? "daily",
			reminderTime: hobby?.reminderTime ?? DEFAULT_REMINDER_TIME,
			unavailableWeekdays: user.unavailableWeekdays,
			dailyReminderTime: user.dailyReminderTime ?? (shouldEnableDailyTime ? lastDailyTime : null),
		},
	});
}
