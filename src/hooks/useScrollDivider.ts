import { useState } from "react";
import type { ScrollViewProps } from "react-native";
import { createThemedStyles } from "@/theme/createThemedStyles";

type DividerProps = Required<Pick<ScrollViewProps, "onScroll" | "scrollEventThrottle" | "style">>;

/** Returns props for a scroll view or a list, which draw a line along its top once it is scrolled. */
export function useScrollDivider(): DividerProps {
	const styles = useStyles();
	const [isScrolled, setIsScrolled] = useState(false);
	return {
		onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0),
		scrollEventThrottle: 16,
		style: [styles.scrollView, isScrolled && styles.scrolled],
	};
}

const useStyles = createThemedStyles((colors) => ({
	scrollView: { borderTopWidth: 1, borderTopColor: "transparent" },
	scrolled: { borderTopColor: colors.separator },
}));
