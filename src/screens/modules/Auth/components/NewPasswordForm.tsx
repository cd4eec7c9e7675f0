import { resetRequestSchema } from "@whittle/contract/api";
import type { ReactNode } from "react";
import PasswordField from "@/components/form/PasswordField";
import SubmitButton from "@/components/form/SubmitButton";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import { confirmSignOut } from "@/runtime/confirmSignOut";
import { hasErrorCode } from "@/services/api/ApiError";

const formSchema = resetRequestSchema.pick({ password: true });

type Props = { token: string; email: string; onTokenInvalid: () => void };

export default function NewPasswordForm({ token, email, onTokenInvalid }: Props): ReactNode {
	const { services, account } = useRuntime();

	async function handleSubmit({ password }: { password: string }): Promise<void> {
		const { userRuntime } = account.getState();
		const isOtherUser = userRuntime !== null && userRuntime.store.getState().user.email !== email;
		if (isOtherUser && !(await confirmSignOut(services, userRuntime))) {
			return;
		}
		try {
			await account.signIn(await services.api.resetPassword({ token, password }));
		} catch (error) {
			if (!hasErrorCode(error, "reset_token_invalid")) {
				throw error;
			}
			onTokenInvalid();
		}
	}

	const form = useAccountForm({
		schema: formSchema,
		defaultValues: { password: "" },
		onSubmit: handleSubmit,
	});

	return (
		<>
			<PasswordField form={form} name="password" label={getText("auth.newPassword")} isNew />
			<SubmitButton form={form} label={getText("auth.savePassword")} />
		</>
	);
}
