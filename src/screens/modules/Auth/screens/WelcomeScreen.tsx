import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Screen from "@/components/Screen";
import ScrollContent from "@/components/ScrollContent";
import WeekIllustration, { type IllustratedHobby } from "@/components/WeekIllustration";
import { getText } from "@/i18n/getText";
import { HOBBY_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import type { SignedOutScreenProps } from "@/types/navigation";
import Logo from "../components/Logo";

/** In a narrower window, the large headline would take three lines. */
const MIN_LARGE_HEADLINE_WIDTH = 360;

const ILLUSTRATED_HOBBIES: IllustratedHobby[] = [
	{
		icon: "guitar-acoustic",
		color: HOBBY_COLORS.orange,
		states: { 1: "done", 3: "done", 5: "planned" },
	},
	{ icon: "draw", color: HOBBY_COLORS.blue, states: { 2: "done", 6: "planned" } },
	{ icon: "pot-mix", color: HOBBY_COLORS.green, states: { 4: "done" } },
	{ icon: "fountain-pen-tip", color: HOBBY_COLORS.purple, states: { 7: "planned" } },
];

export default function WelcomeScreen({ navigation }: SignedOutScreenProps<"Welcome">): ReactNode {
	const { width, fontScale } = useWindowDimensions();
	const hasLargeHeadline = width / fontScale >= MIN_LARGE_HEADLINE_WIDTH;

	return (
		<Screen>
			<ScrollContent style={styles.content}>
				<Logo />
				<View style={styles.text}>
					<AppText
						role="heading"
						variant="screenTitle"
						isCompact
						style={hasLargeHeadline && styles.largeHeadline}
					>
						{getText("auth.tagline")}
					</AppText>
					<AppText color="textMuted">{getText("welcome.message")}</AppText>
				</View>
				<WeekIllustration hobbies={ILLUSTRATED_HOBBIES} />
			</ScrollContent>
			<View style={styles.footer}>
				<Button label={getText("welcome.signUp")} onPress={() => navigation.navigate("SignUp")} />
				<Button
					variant="plain"
					style={styles.signInButton}
					label={getText("welcome.signIn")}
					onPress={() => navigation.navigate("SignIn")}
				/>
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: {
		gap: SPACING.md,
		paddingTop: SPACING.lg,
		paddingHorizontal: SPACING.lg,
		paddingBottom: SPACING.sm,
	},
	text: { gap: SPACING.sm },
	largeHeadline: { fontSize: 40, lineHeight: 46 },
	signInButton: { paddingHorizontal: 0, paddingVertical: SPACING.sm },
	footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
