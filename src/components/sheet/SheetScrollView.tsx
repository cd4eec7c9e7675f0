import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback, useRef } from "react";
import {
	Keyboard,
	ScrollView,
	type StyleProp,
	TextInput,
	View,
	type ViewStyle,
} from "react-native";
import { useScrollDivider } from "@/hooks/useScrollDivider";

/** Keeps a field's label visible above it. */
const LABEL_OFFSET = 28;

type Props = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

/** The keyboard shrinks the sheet, so this then scrolls the focused field to the top. */
export default function SheetScrollView({ contentStyle, children }: Props): ReactNode {
	const scrollRef = useRef<ScrollView>(null);
	const contentRef = useRef<View>(null);
	const dividerProps = useScrollDivider();

	useFocusEffect(
		useCallback(() => {
			const subscription = Keyboard.addListener("keyboardDidShow", () => {
				if (contentRef.current) {
					TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_x, y) =>
						scrollRef.current?.scrollTo({ y: Math.max(0, y - LABEL_OFFSET) }),
					);
				}
			});
			return () => subscription.remove();
		}, []),
	);

	return (
		<ScrollView
			ref={scrollRef}
			{...dividerProps}
			keyboardShouldPersistTaps="handled"
			alwaysBounceVertical={false}
		>
			<View ref={contentRef} collapsable={false} style={contentStyle}>
				{children}
			</View>
		</ScrollView>
	);
}
