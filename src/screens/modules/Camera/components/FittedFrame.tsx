import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

type Props = { aspectRatio: number; children: ReactNode };

/** Centers the largest frame of `aspectRatio` that fits the available space. */
export default function FittedFrame({ aspectRatio, children }: Props): ReactNode {
	const [area, setArea] = useState({ width: 0, height: 0 });
	return (
		<View onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)} style={styles.area}>
			<View style={{ width: Math.min(area.width, area.height * aspectRatio), aspectRatio }}>
				{children}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	area: { flex: 1, alignItems: "center", justifyContent: "center" },
});
