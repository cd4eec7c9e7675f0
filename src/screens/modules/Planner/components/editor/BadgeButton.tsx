import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import HobbyBadge from "@/components/HobbyBadge";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS } from "@/theme/metrics";

type Props = { hobby: Pick<Hobby, "icon" | "color">; isExpanded: boolean; onPress: () => void };

export default function BadgeButton({ hobby, isExpanded, onPress }: Props): ReactNode {
	const styles = useStyles();
	return (
		<Touchable
			aria-label={getText("editor.colorAndIcon")}
			aria-expanded={isExpanded}
			onPress={onPress}
		>
			<HobbyBadge hobby={hobby} size={72} />
			<View style={styles.indicator}>
				<Icon name={isExpanded ? "chevron-up" : "color-palette"} size={15} color="background" />
			</View>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	indicator: {
		position: "absolute",
		right: -7,
		bottom: -7,
		alignItems: "center",
		justifyContent: "center",
		width: 30,
		height: 30,
		borderWidth: 3,
		borderColor: colors.surface,
		borderRadius: RADIUS.full,
		backgroundColor: colors.text,
	},
}));
