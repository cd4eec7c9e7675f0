import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { getText } from "@/i18n/getText";
import FormField, { type FieldProps } from "./FormField";

export default function EmailField<Values extends FieldValues>(
	props: FieldProps<Values>,
): ReactNode {
	return (
		<FormField
			{...props}
			label={getText("auth.email")}
			invalidMessage={getText("auth.errors.email")}
			inputMode="email"
			autoComplete="email"
			textContentType="username"
		/>
	);
}
