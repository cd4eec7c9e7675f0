import { loginRequestSchema } from "@whittle/contract/api";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import AppText from "@/components/AppText";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import EmailField from "@/components/form/EmailField";
import PasswordField from "@/components/form/PasswordField";
import SubmitButton from "@/components/form/SubmitButton";
import NavigationHeader from "@/components/NavigationHeader";
import Screen from "@/components/Screen";
import ScrollContent from "@/components/ScrollContent";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import type { SignedOutScreenProps } from "@/types/navigation";
import Logo from "../components/Logo";
import RetainedCopyCard from "../components/RetainedCopyCard";

export default function SignInScreen({
	navigation,
	route,
}: SignedOutScreenProps<"SignIn">): ReactNode {
	const { services, account } = useRuntime();
	const { authFailure, hasHadAccount, retainedCopies } = useStore(account);
	const form = useAccountForm({
		schema: loginRequestSchema,
		defaultValues: { email: "", password: "" },
		onSubmit: async (values) => account.signIn(await services.api.signIn(values)),
	});
	const { setValue } = form;

	// Sign up can return to a mounted Sign in, which has already read its defaultValues.
	useEffect(() => {
		if (route.params) {
			setValue("email", route.params.email);
		}
	}, [route.params, setValue]);

	return (
		<Screen>
			{!hasHadAccount && <NavigationHeader />}
			<ScrollContent style={styles.content}>
				<View style={styles.brand}>
					<Logo />
					<AppText role="heading" variant="screenTitle" isCompact style={styles.appName}>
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
				{retainedCopies.map((copy) => (
					<RetainedCopyCard key={copy.userId} copy={copy} />
				))}
				<EmailField form={form} name="email" hasNextField />
				<PasswordField form={form} name="password" />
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
						onPress={() => navigation.navigate("SignUp", { email: form.getValues().email })}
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
	appName: { paddingTop: SPACING.md },
	spacer: { flexGrow: 1 },
	footer: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "center",
	},
	footerButton: { paddingHorizontal: SPACING.xs },
});
