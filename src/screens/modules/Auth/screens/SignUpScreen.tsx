import { signUpRequestSchema } from "@whittle/contract/api";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Button from "@/components/Button";
import EmailField from "@/components/form/EmailField";
import FormScreen from "@/components/form/FormScreen";
import PasswordField from "@/components/form/PasswordField";
import SubmitButton from "@/components/form/SubmitButton";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useOpenPrivacyPage } from "@/hooks/useOpenPrivacyPage";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import type { SignedOutScreenProps } from "@/types/navigation";

export default function SignUpScreen({
	navigation,
	route,
}: SignedOutScreenProps<"SignUp">): ReactNode {
	const { account } = useRuntime();
	const openPrivacyPage = useOpenPrivacyPage();
	const form = useAccountForm({
		schema: signUpRequestSchema,
		defaultValues: { email: route.params?.email ?? "", password: "" },
		fieldsByErrorCode: { email_taken: "email" },
		onSubmit: account.signUp,
	});

	return (
		<FormScreen title={getText("auth.createAccount")} message={getText("auth.signUpMessage")}>
			<EmailField form={form} name="email" hasNextField />
			<PasswordField form={form} name="password" isNew />
			<SubmitButton form={form} label={getText("auth.signUp")} />
			<Button
				variant="plain"
				isCompact
				label={getText("welcome.signIn")}
				onPress={() => navigation.popTo("SignIn", { email: form.getValues().email })}
			/>
			<Button
				variant="muted"
				style={styles.privacyLink}
				isCompact
				icon="shield-checkmark-outline"
				label={getText("settings.privacy")}
				onPress={openPrivacyPage}
			/>
		</FormScreen>
	);
}

const styles = StyleSheet.create({
	privacyLink: { marginTop: "auto" },
});
