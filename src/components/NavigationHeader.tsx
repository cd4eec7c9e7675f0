import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import AppText from "./AppText";
import IconButton from "./IconButton";

type Props = {
	title?: string;
	/** Replaces the back button. */
	leading?: ReactNode;
	trailing?: ReactNode;
};

export default function NavigationHeader({ title, leading, trailing }: Props): ReactNode {
	const navigation = useNavigation();
	return (
		<View style={styles.row}>
			<View style={styles.leading}>
				{leading ?? (
					<IconButton
						icon="chevron-back"
						variant="plain"
						label={getText("common.back")}
						onPress={navigation.goBack}
					/>
				)}
			</View>
			{title ? (
				<AppText
					role="heading"
					variant="bodyStrong"
					isCompact
					numberOfLines={1}
					style={styles.title}
				>
					{title}
				</AppText>
			) : null}
			<View style={styles.trailing}>{trailing}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		paddingHorizontal: SPACING.xs,
		paddingVertical: SPACING.sm,
	},
	leading: { flex: 1, alignItems: "flex-start" },
	title: { maxWidth: "50%" },
	trailing: { flex: 1, alignItems: "flex-end" },
});
