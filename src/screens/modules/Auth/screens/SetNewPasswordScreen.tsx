import { resetRequestSchema } from "@whittle/contract/api";
import { type ReactNode, useState } from "react";
import Button from "@/components/Button";
import FormScreen from "@/components/form/FormScreen";
import PasswordField from "@/components/form/PasswordField";
import SubmitButton from "@/components/form/SubmitButton";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import { hasErrorCode } from "@/services/api/ApiError";
import type { PasswordResetScreenProps } from "@/types/navigation";

const formSchema = resetRequestSchema.pick({ password: true });

export default function SetNewPasswordScreen({
	navigation,
	route,
}: PasswordResetScreenProps<"SetNewPassword">): ReactNode {
	const { token } = route.params;
	const { services, account } = useRuntime();
	const [rejectedToken, setRejectedToken] = useState<string | null>(null);
	const form = useAccountForm(formSchema, { password: "" }, async ({ password }) => {
		try {
			await account.signIn(await services.api.resetPassword({ token, password }));
		} catch (error) {
			if (!hasErrorCode(error, "reset_token_invalid")) {
				throw error;
			}
			setRejectedToken(token);
		}
	});

	if (token === rejectedToken) {
		return (
			<FormScreen
				title={getText("auth.linkInvalidTitle")}
				message={getText("auth.linkInvalidMessage")}
			>
				<Button
					label={getText("auth.requestNewLink")}
					onPress={() => navigation.replace("ForgotPassword")}
				/>
			</FormScreen>
		);
	}
	return (
		<FormScreen title={getText("auth.resetTitle")} message={getText("auth.resetMessage")}>
			<PasswordField form={form} label={getText("auth.newPassword")} isNew />
			<SubmitButton form={form} label={getText("auth.savePassword")} />
		</FormScreen>
	);
}
