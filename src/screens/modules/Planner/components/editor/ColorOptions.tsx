import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "@/components/Icon";
import OptionScroller from "@/components/OptionScroller";
import Touchable from "@/components/Touchable";
import { getText } from "@/i18n/getText";
import { FIXED_COLORS, HOBBY_COLORS } from "@/theme/colors";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";

const COLOR_NAMES = Object.keys(HOBBY_COLORS) as (keyof typeof HOBBY_COLORS)[];

type Props = { value: string; onChange: (color: string) => void };

export default function ColorOptions({ value, onChange }: Props): ReactNode {
	return (
		<OptionScroller label={getText("editor.color")} gap={SPACING.xs / 2}>
			{COLOR_NAMES.map((name) => {
				const color = HOBBY_COLORS[name];
				const isSelected = color === value;
				return (
					<Touchable
						key={name}
						role="radio"
						aria-label={getText(`hobbyColors.${name}`)}
						aria-checked={isSelected}
						onPress={() => onChange(color)}
						style={[styles.ring, isSelected && { borderColor: color }]}
					>
						<View style={[styles.swatch, { backgroundColor: color }]}>
							{isSelected && <Icon name="checkmark" size={18} customColor={FIXED_COLORS.white} />}
						</View>
					</Touchable>
				);
			})}
		</OptionScroller>
	);
}

const styles = StyleSheet.create({
	ring: {
		width: TOUCH_TARGET_SIZE,
		height: TOUCH_TARGET_SIZE,
		padding: 2,
		borderWidth: 2,
		borderColor: "transparent",
		borderRadius: RADIUS.full,
	},
	swatch: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.full },
});
