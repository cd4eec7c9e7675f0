import { deleteAccountRequestSchema } from "@whittle/contract/api";
import type { ReactNode } from "react";
import FormScreen from "@/components/form/FormScreen";
import PasswordField from "@/components/form/PasswordField";
import SubmitButton from "@/components/form/SubmitButton";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserRuntime } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";

export default function DeleteAccountScreen(): ReactNode {
	const { services, account } = useRuntime();
	const { sendAuthorized } = useUserRuntime();
	const form = useAccountForm(
		deleteAccountRequestSchema,
		{ password: "" },
		async ({ password }) => {
			await sendAuthorized((token) => services.api.deleteAccount(token, password));
			await account.eraseAccount();
		},
	);

	return (
		<FormScreen
			title={getText("settings.deleteAccount")}
			message={getText("settings.deleteMessage")}
		>
			<PasswordField form={form} />
			<SubmitButton form={form} variant="destructive" label={getText("settings.deleteConfirm")} />
		</FormScreen>
	);
}
