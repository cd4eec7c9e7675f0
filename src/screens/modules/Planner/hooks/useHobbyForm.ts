import { zodResolver } from "@hookform/resolvers/zod";
import { timeOfDaySchema } from "@whittle/contract/primitives";
import { type Hobby, hobbyDraftSchema } from "@whittle/contract/records";
import { useForm, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { DEFAULT_REMINDER_TIME } from "@/domain/calendar/timeOfDay";
import { useUserState } from "@/hooks/useUserStore";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { HOBBY_COLORS } from "@/theme/colors";
import { HOBBY_ICONS } from "@/theme/hobbyIcons";

const DEFAULT_PER_WEEK = 3;

const hobbyFormSchema = hobbyDraftSchema.safeExtend({
	reminderTime: timeOfDaySchema,
	dailyReminderTime: timeOfDaySchema.nullable(),
});

export type HobbyFormValues = z.infer<typeof hobbyFormSchema>;

/** Every field has a value in every mode, so switching modes back and forth loses no input. */
export function useHobbyForm(hobby: Hobby | undefined): UseFormReturn<HobbyFormValues> {
	const dailyReminderTime = useUserState((state) => state.user.dailyReminderTime);
	const usedColors = useUserState((state) => selectHobbies(state).map(({ color }) => color));
	const unusedColor = Object.values(HOBBY_COLORS).find((color) => !usedColors.includes(color));

	return useForm({
		resolver: zodResolver(hobbyFormSchema),
		// A change from another phone reaches the fields that the user has not edited.
		resetOptions: { keepDirtyValues: true },
		values: {
			name: hobby?.name ?? "",
			color: hobby?.color ?? unusedColor ?? HOBBY_COLORS.orange,
			icon: hobby?.icon ?? HOBBY_ICONS[0],
			scheduleMode: hobby?.scheduleMode ?? "count",
			weekdays: hobby?.weekdays ?? [],
			perWeek: hobby?.perWeek ?? hobby?.weekdays.length ?? DEFAULT_PER_WEEK,
			reminderMode: hobby?.reminderMode ?? "off",
			reminderTime: hobby?.reminderTime ?? DEFAULT_REMINDER_TIME,
			dailyReminderTime,
		},
	});
}
