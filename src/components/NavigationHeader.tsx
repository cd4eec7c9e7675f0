import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import AppText from "./AppText";
import IconButton from "./IconButton";

type Props = {
	title?: string;
	exit?: "back" | "close";
	/** Replaces the exit button. */
	leading?: ReactNode;
	trailing?: ReactNode;
};

export default function NavigationHeader({
	title,
	exit = "back",
	leading,
	trailing,
}: Props): ReactNode {
	const closeScreen = useCloseScreen();
	return (
		<View style={styles.row}>
			<View style={styles.leading}>
				{leading ?? (
					<IconButton
						icon={exit === "back" ? "chevron-back" : "close"}
						variant="plain"
						label={getText(`common.${exit}`)}
						onPress={closeScreen}
					/>
				)}
			</View>
			{title ? (
				<AppText
					role="heading"
					variant="bodyStrong"
					isCompact
					isCentered
					numberOfLines={3}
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
	title: { maxWidth: "56%" },
	trailing: { flex: 1, alignItems: "flex-end" },
});
