import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getTintColor } from "@/theme/colors";
import HobbyIcon from "./HobbyIcon";

type Props = { hobby: Pick<Hobby, "icon" | "color">; size?: number };

export default function HobbyBadge({ hobby, size = 44 }: Props): ReactNode {
	const shape = { width: size, height: size, borderRadius: size * 0.28 };
	return (
		<View style={[styles.badge, shape, { backgroundColor: getTintColor(hobby.color) }]}>
			<HobbyIcon icon={hobby.icon} color={hobby.color} size={size * 0.52} />
		</View>
	);
}

const styles = StyleSheet.create({
	badge: { alignItems: "center", justifyContent: "center" },
});
