import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, ROW_GAP, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { TEXT_STYLES } from "@/theme/typography";
import AppText from "./AppText";
import FieldError from "./FieldError";

export type TextFieldProps = Omit<TextInputProps, "onFocus" | "onBlur"> & {
	ref?: Ref<TextInput>;
	label: string;
	error?: string;
	trailing?: ReactNode;
	/** Set inside a card, where the field needs the screen's background color to stand out. */
	isOnCard?: boolean;
};

export default function TextField({
	label,
	error,
	trailing,
	isOnCard,
	style,
	...inputProps
}: TextFieldProps): ReactNode {
	const styles = useStyles();
	const { colors, scheme } = useTheme();
	const [isFocused, setIsFocused] = useState(false);
	return (
		<View style={styles.field}>
			<AppText aria-hidden variant="captionStrong">
				{label}
			</AppText>
			<View
				style={[
					styles.box,
					isOnCard && styles.onCard,
					isFocused && styles.focused,
					error !== undefined && styles.invalid,
				]}
			>
				<TextInput
					aria-label={label}
					placeholderTextColor={colors.textMuted}
					cursorColor={colors.primary}
					keyboardAppearance={scheme}
					onFocus={() => setIsFocused(true)}
					onBlur={() => setIsFocused(false)}
					{...inputProps}
					style={[styles.input, style]}
				/>
				{trailing}
			</View>
			{error !== undefined && <FieldError message={error} />}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	field: { gap: SPACING.xs },
	box: {
		flexDirection: "row",
		alignItems: "center",
		borderWidth: 1,
		borderColor: colors.separator,
		borderRadius: RADIUS.field,
		backgroundColor: colors.surface,
	},
	onCard: { backgroundColor: colors.background },
	focused: { borderColor: colors.primary },
	invalid: { borderColor: colors.error },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: 50,
		padding: ROW_GAP,
		color: colors.text,
		fontFamily: TEXT_STYLES.body.fontFamily,
		fontSize: TEXT_STYLES.body.fontSize,
	},
}));
