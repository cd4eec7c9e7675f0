import type { ReactNode } from "react";
import { Controller, type Path } from "react-hook-form";
import { KeyboardController } from "react-native-keyboard-controller";
import TextField from "@/components/TextField";
import type { AccountForm } from "@/hooks/useAccountForm";
import { getText } from "@/i18n/getText";

type Props<Values extends { email: string }> = { form: AccountForm<Values>; isLastField?: boolean };

export default function EmailField<Values extends { email: string }>({
	form,
	isLastField,
}: Props<Values>): ReactNode {
	return (
		<Controller
			control={form.control}
			name={"email" as Path<Values>}
			render={({ field, fieldState }) => (
				<TextField
					ref={field.ref}
					label={getText("auth.email")}
					value={field.value}
					error={fieldState.invalid ? getText("auth.errors.email") : undefined}
					inputMode="email"
					autoComplete="email"
					textContentType="username"
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType={isLastField ? "go" : "next"}
					submitBehavior="submit"
					onChangeText={field.onChange}
					onSubmitEditing={
						isLastField ? form.submitForm : () => KeyboardController.setFocusTo("next")
					}
				/>
			)}
		/>
	);
}
