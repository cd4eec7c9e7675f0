import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@whittle/contract/limits";
import { type ReactNode, useState } from "react";
import { Controller, type Path } from "react-hook-form";
import type { AccountForm } from "@/hooks/useAccountForm";
import { getText } from "@/i18n/getText";
import IconButton from "../IconButton";
import TextField from "../TextField";

const LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

type Props<Values extends { password: string }> = {
	form: AccountForm<Values>;
	label?: string;
	isNew?: boolean;
};

export default function PasswordField<Values extends { password: string }>({
	form,
	label = getText("auth.password"),
	isNew,
}: Props<Values>): ReactNode {
	const [isVisible, setIsVisible] = useState(false);
	const errorMessage = getText(
		isNew ? "auth.errors.newPassword" : "auth.errors.currentPassword",
		LIMITS,
	);
	return (
		<Controller
			control={form.control}
			name={"password" as Path<Values>}
			render={({ field, fieldState }) => (
				<TextField
					ref={field.ref}
					label={label}
					placeholder={isNew ? getText("auth.passwordHint", LIMITS) : undefined}
					value={field.value}
					error={fieldState.invalid ? errorMessage : undefined}
					secureTextEntry={!isVisible}
					autoComplete={isNew ? "new-password" : "current-password"}
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="go"
					onChangeText={field.onChange}
					onSubmitEditing={form.submitForm}
					trailing={
						<IconButton
							variant="muted"
							icon={isVisible ? "eye-off-outline" : "eye-outline"}
							label={getText(isVisible ? "auth.hidePassword" : "auth.showPassword")}
							onPress={() => setIsVisible(!isVisible)}
						/>
					}
				/>
			)}
		/>
	);
}
