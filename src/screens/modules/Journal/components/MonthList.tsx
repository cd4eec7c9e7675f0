import type { ReactNode, Ref } from "react";
import { SectionList, type SectionListProps, View } from "react-native";
import SectionTitle from "@/components/SectionTitle";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useScrollDivider } from "@/hooks/useScrollDivider";
import { formatDate } from "@/i18n/formatDate";
import type { MonthSection } from "@/store/selectors/monthSelectors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { SPACING } from "@/theme/metrics";

export type MonthListHandle<Item> = SectionList<Item, MonthSection<Item>>;

type Props<Item> = SectionListProps<Item, MonthSection<Item>> & {
	ref?: Ref<MonthListHandle<Item>>;
};

/** A virtualized list with a sticky title for each month. */
export default function MonthList<Item>(listProps: Props<Item>): ReactNode {
	const styles = useStyles();
	const dividerProps = useScrollDivider();
	const bottomInset = useBottomInset();
	return (
		<SectionList
			{...dividerProps}
			stickySectionHeadersEnabled
			initialNumToRender={8}
			windowSize={5}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			renderSectionHeader={({ section }) => (
				<View style={styles.header}>
					<SectionTitle title={formatDate(section.key, "monthAndYear")} />
				</View>
			)}
			contentContainerStyle={{ paddingBottom: SPACING.xl + bottomInset }}
			{...listProps}
		/>
	);
}

const useStyles = createThemedStyles((colors) => ({
	header: {
		paddingHorizontal: SPACING.md,
		paddingBottom: SPACING.sm,
		backgroundColor: colors.background,
	},
}));
