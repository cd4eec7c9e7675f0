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
	const { store, sendAuthorized } = useUserRuntime();
	const form = useAccountForm({
		schema: deleteAccountRequestSchema,
		defaultValues: { password: "" },
		fieldsByErrorCode: { wrong_password: "password" },
		async onSubmit({ password }) {
			await sendAuthorized((token) => services.api.deleteAccount(token, password));
			await account.eraseDeletedAccount(store.getState().user.id);
		},
	});

	return (
		<FormScreen
			title={getText("settings.deleteAccount")}
			message={getText("settings.deleteMessage")}
		>
			<PasswordField form={form} name="password" />
			<SubmitButton form={form} variant="destructive" label={getText("settings.deleteConfirm")} />
		</FormScreen>
	);
}
