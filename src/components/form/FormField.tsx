import type { ReactNode } from "react";
import { Controller, type FieldValues, type Path } from "react-hook-form";
import { KeyboardController } from "react-native-keyboard-controller";
import { type AccountForm, formatFieldError } from "@/hooks/useAccountForm";
import TextField, { type TextFieldProps } from "../TextField";

export type FieldProps<Values extends FieldValues> = {
	form: AccountForm<Values>;
	name: Path<Values>;
	/** Makes the return key focus the next field, where it would submit the form. */
	hasNextField?: boolean;
};

type Props<Values extends FieldValues> = FieldProps<Values> &
	TextFieldProps & { invalidMessage: string };

export default function FormField<Values extends FieldValues>({
	form,
	name,
	hasNextField,
	invalidMessage,
	...textFieldProps
}: Props<Values>): ReactNode {
	return (
		<Controller
			control={form.control}
			name={name}
			render={({ field, fieldState }) => (
				<TextField
					ref={field.ref}
					value={field.value}
					error={formatFieldError(fieldState.error, invalidMessage)}
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType={hasNextField ? "next" : "go"}
					submitBehavior={hasNextField ? "submit" : "blurAndSubmit"}
					onChangeText={field.onChange}
					onSubmitEditing={
						hasNextField ? () => KeyboardController.setFocusTo("next") : form.submitForm
					}
					{...textFieldProps}
				/>
			)}
		/>
	);
}
