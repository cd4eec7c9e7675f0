import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getText } from "@/i18n/getText";
import { HOBBY_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import EmptyState from "./EmptyState";
import HobbyBadge from "./HobbyBadge";

export default function NoHobbiesState(): ReactNode {
	const navigation = useNavigation();
	return (
		<EmptyState
			illustration={
				<View style={styles.illustration}>
					<View style={styles.leftBadge}>
						<HobbyBadge hobby={{ icon: "draw", color: HOBBY_COLORS.blue }} size={68} />
					</View>
					<HobbyBadge hobby={{ icon: "guitar-acoustic", color: HOBBY_COLORS.orange }} size={88} />
					<View style={styles.rightBadge}>
						<HobbyBadge hobby={{ icon: "pot-mix", color: HOBBY_COLORS.green }} size={68} />
					</View>
				</View>
			}
			title={getText("home.emptyTitle")}
			message={getText("home.emptyMessage")}
			action={{
				icon: "add",
				label: getText("hobby.add"),
				onPress: () => navigation.navigate("HobbyEditor"),
			}}
		/>
	);
}

const styles = StyleSheet.create({
	illustration: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
	leftBadge: { transform: [{ rotate: "-12deg" }] },
	rightBadge: { transform: [{ rotate: "12deg" }] },
});
