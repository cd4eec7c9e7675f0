import { type ReactNode, useId } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { RADIUS } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

const TILE_SIZE = 8;
/** The tile's diagonal, and the two corners that the neighboring tiles' diagonals cross. */
const TILE_PATH = "M0 8L8 0M-2 2L2 -2M6 10L10 6";

type Props = { style: StyleProp<ViewStyle> };

/** The mark for a day that is not available. `style` gives it a size, or fills its parent. */
export default function HatchPattern({ style }: Props): ReactNode {
	const { colors } = useTheme();
	const patternId = useId();
	return (
		<View aria-hidden style={[styles.frame, style]}>
			<Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
				<Defs>
					<Pattern
						id={patternId}
						patternUnits="userSpaceOnUse"
						width={TILE_SIZE}
						height={TILE_SIZE}
					>
						<Path d={TILE_PATH} stroke={colors.hatch} strokeWidth={2} />
					</Pattern>
				</Defs>
				<Rect width="100%" height="100%" fill={`url(#${patternId})`} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { overflow: "hidden", borderRadius: RADIUS.field, pointerEvents: "none" },
});
