import type { ReactNode } from "react";
import type { Timer } from "@/domain/timing/timerState";
import { useElapsedSec } from "@/hooks/useElapsedSec";
import { formatClock } from "@/i18n/formatDuration";
import ClockText from "./ClockText";

type Props = { timer: Timer; fontSize: number };

/** The only component that a running stopwatch renders again. */
export default function ElapsedClock({ timer, fontSize }: Props): ReactNode {
	return <ClockText text={formatClock(useElapsedSec(timer))} fontSize={fontSize} />;
}
