import { useMemo } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useStore } from "zustand";
import { useUserStore } from "@/hooks/useUserStore";
import { previewAction } from "@/store/actions/previewAction";
import type { UserState } from "@/store/userStore";
import { formatMovedHobbies } from "../utils/formatMovedHobbies";
import { saveHobbyForm } from "../utils/saveHobbyForm";
import type { HobbyFormValues } from "./useHobbyForm";

type SchedulePreview = { previewState: UserState; movesMessage: string | null };

/** Returns the state that Save would produce. Of the form's fields, only the schedule updates it. */
export function useSchedulePreview(hobbyId: string): SchedulePreview {
	const store = useUserStore();
	const currentState = useStore(store);
	const { control, getValues } = useFormContext<HobbyFormValues>();
	const [scheduleMode, weekdays, perWeek, unavailableWeekdays] = useWatch({
		control,
		name: ["scheduleMode", "weekdays", "perWeek", "unavailableWeekdays"],
	});

	return useMemo(() => {
		const values = { ...getValues(), scheduleMode, weekdays, perWeek, unavailableWeekdays };
		const { state } = previewAction(store, (previewStore) =>
			saveHobbyForm(previewStore, hobbyId, values),
		);
		return { previewState: state, movesMessage: formatMovedHobbies(currentState, state, hobbyId) };
	}, [
		store,
		currentState,
		hobbyId,
		getValues,
		scheduleMode,
		weekdays,
		perWeek,
		unavailableWeekdays,
	]);
}
