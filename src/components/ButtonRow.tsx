import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "@/theme/metrics";
import Button, { type ButtonProps } from "./Button";
import type { ButtonVariant } from "./buttonVariants";

/** In a narrower window, three buttons fit one row only with each icon above its label. */
const MIN_INLINE_WINDOW_WIDTH = 375;

type Props = { buttons: readonly ButtonProps[]; variant?: ButtonVariant };

/** Compact buttons that share a row's width, and wrap when their labels do not fit. */
export default function ButtonRow({ buttons, variant = "tonal" }: Props): ReactNode {
	const { width, fontScale } = useWindowDimensions();
	const isStacked = buttons.length >= 3 && width / fontScale < MIN_INLINE_WINDOW_WIDTH;
	return (
		<View style={styles.row}>
			{buttons.map((button) => (
				<Button
					key={button.label}
					variant={variant}
					isCompact
					style={[styles.button, isStacked && styles.stacked]}
					{...button}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	stacked: { flexDirection: "column", gap: 0, paddingVertical: SPACING.sm },
	button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
