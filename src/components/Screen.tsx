import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useBottomInset } from "@/hooks/useBottomInset";
import { FIXED_COLORS } from "@/theme/colors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import Notices from "./Notices";

const HEADER_CLEARANCE = TOUCH_TARGET_SIZE + SPACING.lg;

type Props = {
	/** Set for a route with the "modal" presentation, which iOS places below the status bar. */
	isModal?: boolean;
	isBlack?: boolean;
	/** Lets a scrolling body pass beneath the home bar. Its content must add `useBottomInset`. */
	isEdgeToEdge?: boolean;
	/** Shows the notices under the header, for a screen whose controls are along its bottom. */
	hasTopNotices?: boolean;
	floatingButton?: ReactNode;
	children: ReactNode;
};

export default function Screen({
	isModal,
	isBlack,
	isEdgeToEdge,
	hasTopNotices,
	floatingButton,
	children,
}: Props): ReactNode {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const bottomInset = useBottomInset();
	const paddingTop = isModal && Platform.OS === "ios" ? 0 : insets.top;
	const paddingBottom = isEdgeToEdge ? 0 : bottomInset;
	const overlayPosition = hasTopNotices
		? { top: paddingTop + HEADER_CLEARANCE }
		: { bottom: bottomInset + SPACING.lg };
	return (
		<View style={[styles.screen, isBlack && styles.black, { paddingTop, paddingBottom }]}>
			{children}
			<View style={[styles.overlay, overlayPosition]}>
				<Notices />
				{floatingButton}
			</View>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	black: { backgroundColor: FIXED_COLORS.black },
	overlay: {
		position: "absolute",
		left: SPACING.md,
		right: SPACING.md,
		gap: SPACING.sm,
		pointerEvents: "box-none",
	},
}));
