import type { ReactNode } from "react";
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { Filter } from "@/domain/media/filters";

/** Any gray desaturates. A black one would look like a broken camera if the blend failed. */
const DESATURATION_COLOR = "#808080";

type Props = { filter: Filter; style: StyleProp<ViewStyle>; children: ReactNode };

/** Shows live content through `filter`. iOS has no grayscale style, so it blends a gray layer. */
export default function FilteredView({
	filter: { isMonochrome, tint },
	style,
	children,
}: Props): ReactNode {
	const isIos = Platform.OS === "ios";
	return (
		<View style={[styles.container, style]}>
			<View
				testID="filter-content"
				collapsable={false}
				style={[StyleSheet.absoluteFill, isMonochrome && !isIos && styles.grayscale]}
			>
				{children}
			</View>
			{isMonochrome && isIos && (
				<View testID="filter-desaturation" style={[styles.layer, styles.desaturation]} />
			)}
			{tint && (
				<View
					testID="filter-tint"
					style={[styles.layer, { backgroundColor: tint.color, opacity: tint.opacity }]}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	container: { overflow: "hidden", isolation: "isolate" },
	grayscale: { filter: "grayscale(1)" },
	layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
	desaturation: { backgroundColor: DESATURATION_COLOR, mixBlendMode: "saturation" },
});
