import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import IconButton from "./IconButton";

type Props = { children: ReactNode };

/** The top row of a `DarkScreen`: a Close button, followed by `children`. */
export default function DarkScreenHeader({ children }: Props): ReactNode {
	const closeScreen = useCloseScreen();
	return (
		<View style={styles.row}>
			<IconButton icon="close" label={getText("common.close")} onPress={closeScreen} />
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
	},
});
