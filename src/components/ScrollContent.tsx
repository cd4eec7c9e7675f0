import type { ReactNode, Ref } from "react";
import { type ScrollViewProps, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import {
	KeyboardAwareScrollView,
	type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useBottomInset } from "@/hooks/useBottomInset";
import { useScrollDivider } from "@/hooks/useScrollDivider";
import { SPACING } from "@/theme/metrics";

/** Leaves room above the keyboard for the error message under a focused field. */
const KEYBOARD_OFFSET = 48;

type Props = Pick<ScrollViewProps, "onLayout" | "onScroll"> & {
	ref?: Ref<KeyboardAwareScrollViewRef>;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
};

/** A screen's scrolling body. It keeps the focused field above the keyboard. */
export default function ScrollContent({
	ref,
	style,
	onLayout,
	onScroll,
	children,
}: Props): ReactNode {
	const dividerProps = useScrollDivider();
	const paddingBottom = SPACING.xl + useBottomInset();
	return (
		<KeyboardAwareScrollView
			ref={ref}
			{...dividerProps}
			onLayout={onLayout}
			onScroll={(event) => {
				dividerProps.onScroll(event);
				onScroll?.(event);
			}}
			bottomOffset={KEYBOARD_OFFSET}
			keyboardShouldPersistTaps="handled"
			contentContainerStyle={[styles.content, { paddingBottom }, style]}
		>
			{children}
		</KeyboardAwareScrollView>
	);
}

const styles = StyleSheet.create({
	content: {
		flexGrow: 1,
		gap: SPACING.sm,
		paddingTop: SPACING.xs,
		paddingHorizontal: SPACING.md,
	},
});
