import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/metrics";
import Button, { type ButtonProps } from "./Button";
import type { ButtonVariant } from "./buttonVariants";

type Props = { buttons: readonly ButtonProps[]; variant?: ButtonVariant };

/** Compact buttons that share a row's width, and wrap when their labels do not fit. */
export default function ButtonRow({ buttons, variant = "tonal" }: Props): ReactNode {
	return (
		<View style={styles.row}>
			{buttons.map((button) => (
				<Button key={button.label} variant={variant} isCompact style={styles.button} {...button} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
