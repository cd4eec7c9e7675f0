import type { ReactNode } from "react";
import NoHobbiesState from "@/components/NoHobbiesState";
import WeekIllustration, { type IllustratedHobby } from "@/components/WeekIllustration";
import { getText } from "@/i18n/getText";
import { HOBBY_COLORS } from "@/theme/colors";

const ILLUSTRATED_HOBBIES: IllustratedHobby[] = [
	{ icon: "piano", color: HOBBY_COLORS.teal, states: { 1: "done", 3: "planned", 5: "planned" } },
	{ icon: "palette", color: HOBBY_COLORS.orange, states: { 2: "done", 6: "planned" } },
];

export default function EmptyPlan(): ReactNode {
	return (
		<NoHobbiesState
			illustration={<WeekIllustration hobbies={ILLUSTRATED_HOBBIES} />}
			title={getText("plan.emptyTitle")}
			message={getText("plan.emptyMessage")}
		/>
	);
}
