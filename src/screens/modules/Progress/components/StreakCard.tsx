import type { ReactNode } from "react";
import type { Streak } from "@/domain/progress/calculateStreak";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import FigureCard from "./FigureCard";

type Props = { streak: Streak; hasIcon?: boolean };

export default function StreakCard({ streak, hasIcon = true }: Props): ReactNode {
	return (
		<FigureCard
			icon={hasIcon ? "flame" : undefined}
			value={getText("progress.dayCount", { count: streak.currentStreakDays })}
			label={joinCaption(
				getText("progress.streak"),
				getText("progress.best", { count: streak.longestStreakDays }),
			)}
		/>
	);
}
