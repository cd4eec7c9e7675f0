import type { ReactNode } from "react";
import type { IconName } from "@/components/Icon";
import type { Streak } from "@/domain/progress/calculateStreak";
import { getText } from "@/i18n/getText";
import MetricCard from "./MetricCard";

type Props = { streak: Streak; icon?: IconName };

export default function StreakCard({ streak, icon }: Props): ReactNode {
	return (
		<MetricCard
			icon={icon}
			value={getText("progress.dayCount", { count: streak.currentStreakDays })}
			label={getText("progress.streakWithBest", { count: streak.longestStreakDays })}
		/>
	);
}
