import type { ReactNode, Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "@/theme/metrics";

type Props = { ref?: Ref<ScrollView>; label: string; children: ReactNode };

/** A horizontal radio group that scrolls through the padding of its card or screen. */
export default function OptionScroller({ ref, label, children }: Props): ReactNode {
	return (
		<ScrollView
			ref={ref}
			horizontal
			role="radiogroup"
			aria-label={label}
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			style={styles.list}
			contentContainerStyle={styles.content}
		>
			{children}
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	list: { flexGrow: 0, marginHorizontal: -SPACING.md },
	content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
