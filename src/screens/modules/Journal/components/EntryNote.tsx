import type { ReactNode } from "react";
import { Text } from "react-native";
import AppText from "@/components/AppText";
import { buildSnippet } from "@/domain/journal/buildSnippet";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { FONT_FAMILIES } from "@/theme/typography";

const MAX_LINE_COUNT = 8;

type Props = { note: string; terms: readonly string[] };

/** The first lines of `note`, or with `terms` the lines around its marked matches. */
export default function EntryNote({ note, terms }: Props): ReactNode {
	const styles = useStyles();
	if (terms.length === 0) {
		return <AppText numberOfLines={MAX_LINE_COUNT}>{note}</AppText>;
	}
	return (
		<AppText numberOfLines={MAX_LINE_COUNT}>
			{buildSnippet(note, terms).map(({ text, isMatch }, index) =>
				isMatch ? (
					<Text key={index} testID="search-match" style={styles.match}>
						{text}
					</Text>
				) : (
					text
				),
			)}
		</AppText>
	);
}

const useStyles = createThemedStyles((colors) => ({
	match: {
		fontFamily: FONT_FAMILIES.semibold,
		color: colors.primary,
		backgroundColor: colors.primaryContainer,
	},
}));
