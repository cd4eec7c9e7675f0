import { signUpRequestSchema } from "@whittle/contract/api";
import type { ReactNode } from "react";
import FormScreen from "@/components/form/FormScreen";
import PasswordField from "@/components/form/PasswordField";
import SubmitButton from "@/components/form/SubmitButton";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import EmailField from "../components/EmailField";

export default function SignUpScreen(): ReactNode {
	const { services, account } = useRuntime();
	const form = useAccountForm(signUpRequestSchema, { email: "", password: "" }, async (values) =>
		account.signIn(await services.api.signUp(values), { isNewAccount: true }),
	);

	return (
		<FormScreen title={getText("auth.createAccount")} message={getText("auth.signUpMessage")}>
			<EmailField form={form} />
			<PasswordField form={form} isNew />
			<SubmitButton form={form} label={getText("auth.signUp")} />
		</FormScreen>
	);
}
