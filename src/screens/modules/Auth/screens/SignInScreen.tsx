import { loginRequestSchema } from "@whittle/contract/api";
import type { ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import AppText from "@/components/AppText";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import PasswordField from "@/components/form/PasswordField";
import SubmitButton from "@/components/form/SubmitButton";
import Screen from "@/components/Screen";
import ScrollContent from "@/components/ScrollContent";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import type { SignedOutScreenProps } from "@/types/navigation";
import logo from "../../../../../assets/icons/logo.png";
import EmailField from "../components/EmailField";

export default function SignInScreen({ navigation }: SignedOutScreenProps<"SignIn">): ReactNode {
	const { services, account } = useRuntime();
	const { authFailure } = useStore(account);
	const form = useAccountForm(loginRequestSchema, { email: "", password: "" }, async (values) =>
		account.signIn(await services.api.signIn(values)),
	);

	return (
		<Screen>
			<ScrollContent style={styles.content}>
				<View style={styles.brand}>
					<Image source={logo} style={styles.logo} />
					<AppText role="heading" variant="screenTitle">
						{getText("common.appName")}
					</AppText>
					<AppText color="textMuted">{getText("auth.tagline")}</AppText>
				</View>
				{authFailure && (
					<Banner
						icon="information-circle-outline"
						message={getText(`auth.failure.${authFailure}`)}
					/>
				)}
				<EmailField form={form} />
				<PasswordField form={form} />
				<SubmitButton form={form} label={getText("auth.signIn")} />
				<Button
					variant="plain"
					isCompact
					label={getText("auth.forgotPassword")}
					onPress={() => navigation.navigate("ForgotPassword", { email: form.getValues().email })}
				/>
				<View style={styles.spacer} />
				<View style={styles.footer}>
					<AppText variant="detail" color="textMuted">
						{getText("auth.newHere")}
					</AppText>
					<Button
						variant="plain"
						isCompact
						label={getText("auth.createAccount")}
						onPress={() => navigation.navigate("SignUp")}
						style={styles.footerButton}
					/>
				</View>
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
	brand: {
		flexGrow: 1,
		justifyContent: "flex-end",
		paddingTop: SPACING.lg,
		paddingBottom: SPACING.md,
	},
	logo: { width: 76, height: 76, marginBottom: SPACING.md },
	spacer: { flexGrow: 1 },
	footer: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "center",
	},
	footerButton: { paddingHorizontal: SPACING.xs },
});
