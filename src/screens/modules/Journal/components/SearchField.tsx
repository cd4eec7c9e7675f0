import type { ReactNode } from "react";
import { TextInput, View } from "react-native";
import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, ROW_GAP, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { TEXT_STYLES } from "@/theme/typography";

const ICON_SIZE = 18;

type Props = { query: string; onQueryChange: (query: string) => void };

export default function SearchField({ query, onQueryChange }: Props): ReactNode {
	const styles = useStyles();
	const { colors, scheme } = useTheme();
	return (
		<View style={styles.field}>
			<TextInput
				role="searchbox"
				aria-label={getText("journal.search")}
				placeholder={getText("journal.search")}
				value={query}
				onChangeText={onQueryChange}
				enterKeyHint="search"
				autoCapitalize="none"
				autoCorrect={false}
				placeholderTextColor={colors.textMuted}
				cursorColor={colors.primary}
				keyboardAppearance={scheme}
				style={styles.input}
			/>
			<View style={styles.icon}>
				<Icon name="search" size={ICON_SIZE} />
			</View>
			{query !== "" && (
				<IconButton
					icon="close-circle"
					variant="muted"
					label={getText("journal.clearSearch")}
					onPress={() => onQueryChange("")}
					style={styles.clearButton}
				/>
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	field: { justifyContent: "center" },
	input: {
		minHeight: TOUCH_TARGET_SIZE,
		paddingVertical: SPACING.sm,
		paddingLeft: ROW_GAP + ICON_SIZE + SPACING.sm,
		paddingRight: TOUCH_TARGET_SIZE,
		borderRadius: RADIUS.field,
		backgroundColor: colors.fill,
		color: colors.text,
		fontFamily: TEXT_STYLES.body.fontFamily,
		fontSize: TEXT_STYLES.body.fontSize,
	},
	icon: { position: "absolute", left: ROW_GAP, pointerEvents: "none" },
	clearButton: { position: "absolute", right: 0 },
}));
