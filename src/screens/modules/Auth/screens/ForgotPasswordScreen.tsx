import { forgotRequestSchema } from "@whittle/contract/api";
import { type ReactNode, useState } from "react";
import Button from "@/components/Button";
import EmailField from "@/components/form/EmailField";
import FormScreen from "@/components/form/FormScreen";
import SubmitButton from "@/components/form/SubmitButton";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useServices } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import type { PasswordResetScreenProps } from "@/types/navigation";

export default function ForgotPasswordScreen({
	navigation,
	route,
}: PasswordResetScreenProps<"ForgotPassword">): ReactNode {
	const { api } = useServices();
	const [recipient, setRecipient] = useState<string | null>(null);
	const form = useAccountForm({
		schema: forgotRequestSchema,
		defaultValues: { email: route.params?.email ?? "" },
		async onSubmit({ email }) {
			await api.requestPasswordReset(email);
			setRecipient(email);
		},
	});

	if (recipient !== null) {
		return (
			<FormScreen
				title={getText("auth.linkSentTitle")}
				message={getText("auth.linkSentMessage", { email: recipient })}
			>
				<Button label={getText("common.ok")} onPress={navigation.goBack} />
			</FormScreen>
		);
	}
	return (
		<FormScreen title={getText("auth.forgotTitle")} message={getText("auth.forgotMessage")}>
			<EmailField form={form} name="email" />
			<SubmitButton form={form} label={getText("auth.sendLink")} />
		</FormScreen>
	);
}
