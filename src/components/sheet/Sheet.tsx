import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { FIXED_COLORS } from "@/theme/colors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";
import Notices from "../Notices";
import Touchable from "../Touchable";
import SheetHeader, { type SheetHeaderProps } from "./SheetHeader";
import SheetScrollView from "./SheetScrollView";
import { useSheetDrag } from "./useSheetDrag";

type Props = Omit<SheetHeaderProps, "onClose"> & { footer?: ReactNode; children?: ReactNode };

/**
 * The body of a "transparentModal" route. Closing pops the route at once and never waits for an
 * animation, so an interrupted close cannot leave a backdrop that blocks input.
 */
export default function Sheet({ footer, children, ...headerProps }: Props): ReactNode {
	const styles = useStyles();
	const handleClose = useCloseScreen();
	const isFocused = useIsFocused();
	const insets = useSafeAreaInsets();

	const { dragGesture, panelStyle } = useSheetDrag(handleClose);

	return (
		<KeyboardAvoidingView
			behavior="padding"
			style={[
				styles.container,
				{ paddingTop: insets.top + SPACING.xs },
				!isFocused && styles.inert,
			]}
		>
			<Touchable
				aria-hidden
				testID="sheet-backdrop"
				onPress={handleClose}
				style={StyleSheet.absoluteFill}
			/>
			<View style={styles.notices}>
				<Notices />
			</View>
			<Animated.View
				onAccessibilityEscape={handleClose}
				style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.md) }, panelStyle]}
			>
				<GestureDetector gesture={dragGesture}>
					<View collapsable={false}>
						<SheetHeader {...headerProps} onClose={handleClose} />
					</View>
				</GestureDetector>
				<SheetScrollView contentStyle={styles.content}>{children}</SheetScrollView>
				<View style={styles.content}>{footer}</View>
			</Animated.View>
		</KeyboardAvoidingView>
	);
}

const useStyles = createThemedStyles((colors) => ({
	container: { flex: 1, justifyContent: "flex-end", backgroundColor: FIXED_COLORS.scrim },
	inert: { pointerEvents: "none" },
	notices: { gap: SPACING.sm, marginHorizontal: SPACING.md, marginBottom: SPACING.sm },
	panel: {
		flexShrink: 1,
		borderTopLeftRadius: RADIUS.sheet,
		borderTopRightRadius: RADIUS.sheet,
		backgroundColor: colors.background,
	},
	content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
}));
