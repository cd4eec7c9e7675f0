import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/theme/createThemedStyles";

export default function Separator(): ReactNode {
	const styles = useStyles();
	return <View style={styles.line} />;
}

const useStyles = createThemedStyles((colors) => ({
	line: { height: 1, backgroundColor: colors.separator },
}));
