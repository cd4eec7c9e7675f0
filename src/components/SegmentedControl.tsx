import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CARD_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import AppText from "./AppText";
import Touchable from "./Touchable";

const INSET = 3;

type Props<Value extends string> = {
	label: string;
	options: readonly Value[];
	value: Value;
	isDisabled?: boolean;
	getOptionLabel: (option: Value) => string;
	onChange: (value: Value) => void;
};

export default function SegmentedControl<Value extends string>({
	label,
	options,
	value,
	isDisabled,
	getOptionLabel,
	onChange,
}: Props<Value>): ReactNode {
	const styles = useStyles();
	return (
		<View role="radiogroup" aria-label={label} style={styles.track}>
			{options.map((option) => (
				<Touchable
					key={option}
					role="radio"
					aria-checked={option === value}
					disabled={isDisabled}
					onPress={() => onChange(option)}
					style={styles.segment}
				>
					<View style={[styles.thumb, option === value && styles.selectedThumb]}>
						<AppText
							variant="label"
							color={option === value ? "text" : "textMuted"}
							isCentered
							isCompact
						>
							{getOptionLabel(option)}
						</AppText>
					</View>
				</Touchable>
			))}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	track: { flexDirection: "row", borderRadius: RADIUS.field, backgroundColor: colors.fill },
	segment: { flex: 1, minHeight: TOUCH_TARGET_SIZE, padding: INSET },
	thumb: {
		flexGrow: 1,
		justifyContent: "center",
		paddingHorizontal: SPACING.xs,
		borderRadius: RADIUS.field - INSET,
	},
	selectedThumb: { backgroundColor: colors.thumb, boxShadow: CARD_SHADOW },
}));
