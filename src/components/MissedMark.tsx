import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "@/theme/ThemeContext";

type Props = { size?: number };

/**
 * The mark for a missed session, centered in a square of `size`. It has no circle, because a filled
 * one means done and an outlined one means planned.
 */
export default function MissedMark({ size = 34 }: Props): ReactNode {
	const { colors } = useTheme();
	return (
		<Svg aria-hidden width={size} height={size} viewBox="0 0 34 34">
			<Path
				d="M11.5 11.5l11 11M22.5 11.5l-11 11"
				stroke={colors.textMuted}
				strokeWidth={2.5}
				strokeLinecap="round"
			/>
		</Svg>
	);
}
