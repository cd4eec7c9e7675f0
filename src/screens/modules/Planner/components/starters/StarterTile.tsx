import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import AppText from "@/components/AppText";
import HobbyBadge from "@/components/HobbyBadge";
import Touchable from "@/components/Touchable";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { CARD_SHADOW, RADIUS, ROW_GAP, SPACING } from "@/theme/metrics";
import type { Starter } from "../../hooks/useHobbyForm";

/** In a narrower window, the longest name fits half the width only below its badge. */
const MIN_INLINE_WINDOW_WIDTH = 360;

type Props = { starter: Starter };

export default function StarterTile({ starter }: Props): ReactNode {
	const styles = useStyles();
	const navigation = useNavigation();
	const { width, fontScale } = useWindowDimensions();
	const isStacked = width / fontScale < MIN_INLINE_WINDOW_WIDTH;
	return (
		<Touchable
			onPress={() => navigation.navigate("HobbyEditor", { starter })}
			style={[styles.tile, !isStacked && styles.inline]}
		>
			<HobbyBadge hobby={starter} size={40} />
			<AppText variant="label" isCentered>
				{starter.name}
			</AppText>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	tile: {
		flexGrow: 1,
		flexBasis: "45%",
		alignItems: "center",
		gap: SPACING.sm,
		paddingVertical: ROW_GAP,
		borderRadius: RADIUS.card,
		backgroundColor: colors.surface,
		boxShadow: CARD_SHADOW,
	},
	inline: { flexDirection: "row", paddingLeft: ROW_GAP },
}));
