import { changePasswordRequestSchema } from "@whittle/contract/api";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import FormScreen from "@/components/form/FormScreen";
import PasswordField from "@/components/form/PasswordField";
import SubmitButton from "@/components/form/SubmitButton";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserRuntime, useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import type { ScreenProps } from "@/types/navigation";

export default function ChangePasswordScreen({
	navigation,
}: ScreenProps<"ChangePassword">): ReactNode {
	const { services, toasts } = useRuntime();
	const { sendAuthorized } = useUserRuntime();
	const email = useUserState((state) => state.user.email);
	const closeScreen = useCloseScreen();
	const form = useAccountForm({
		schema: changePasswordRequestSchema,
		defaultValues: { currentPassword: "", newPassword: "" },
		fieldsByErrorCode: { wrong_password: "currentPassword" },
		async onSubmit(values) {
			await sendAuthorized((token) => services.api.changePassword(token, values));
			closeScreen();
			toasts.showToast({ message: getText("settings.passwordChanged") });
		},
	});

	return (
		<FormScreen
			title={getText("settings.changePassword")}
			message={getText("settings.changePasswordMessage")}
		>
			<PasswordField
				form={form}
				name="currentPassword"
				label={getText("auth.currentPassword")}
				hasNextField
			/>
			<PasswordField form={form} name="newPassword" label={getText("auth.newPassword")} isNew />
			<SubmitButton form={form} label={getText("auth.savePassword")} />
			<Button
				variant="plain"
				isCompact
				label={getText("auth.forgotPassword")}
				onPress={() => navigation.replace("ForgotPassword", { email })}
			/>
		</FormScreen>
	);
}
