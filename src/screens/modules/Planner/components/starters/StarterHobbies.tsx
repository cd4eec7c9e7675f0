import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import { useScrollDivider } from "@/hooks/useScrollDivider";
import { getText } from "@/i18n/getText";
import { HOBBY_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import StarterTile from "./StarterTile";

const STARTERS = [
	{ id: "guitar", icon: "guitar-acoustic", color: HOBBY_COLORS.orange },
	{ id: "piano", icon: "piano", color: HOBBY_COLORS.teal },
	{ id: "sketching", icon: "draw", color: HOBBY_COLORS.blue },
	{ id: "painting", icon: "palette", color: HOBBY_COLORS.ochre },
	{ id: "pottery", icon: "pot-mix", color: HOBBY_COLORS.green },
	{ id: "knitting", icon: "sheep", color: HOBBY_COLORS.pink },
	{ id: "writing", icon: "fountain-pen-tip", color: HOBBY_COLORS.purple },
	{ id: "photography", icon: "camera", color: HOBBY_COLORS.indigo },
] as const;

/** The body of Home for a user with no hobby. Each starter opens the editor filled in. */
export default function StarterHobbies(): ReactNode {
	const navigation = useNavigation();
	const dividerProps = useScrollDivider();
	return (
		<View style={styles.body}>
			<ScrollView
				{...dividerProps}
				style={[dividerProps.style, styles.list]}
				contentContainerStyle={styles.content}
				alwaysBounceVertical={false}
			>
				<View style={styles.heading}>
					<AppText role="heading" variant="title" isCentered>
						{getText("starters.title")}
					</AppText>
					<AppText color="textMuted" isCentered>
						{getText("starters.message")}
					</AppText>
				</View>
				<View style={styles.grid}>
					{STARTERS.map(({ id, icon, color }) => (
						<StarterTile
							key={id}
							starter={{ name: getText(`starters.names.${id}`), icon, color }}
						/>
					))}
				</View>
			</ScrollView>
			<Button
				icon="add"
				label={getText("hobby.add")}
				onPress={() => navigation.navigate("HobbyEditor")}
				style={styles.button}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	body: { flex: 1, justifyContent: "center", gap: SPACING.sm, paddingBottom: SPACING.lg },
	// The button follows the list where both fit, and otherwise stays in view while the list scrolls.
	list: { flexGrow: 0 },
	content: { gap: SPACING.lg, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
	button: { marginHorizontal: SPACING.md },
	heading: { gap: SPACING.xs },
	grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
