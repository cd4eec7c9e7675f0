import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from "@whittle/contract/limits";
import { type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { getText } from "@/i18n/getText";
import IconButton from "../IconButton";
import FormField, { type FieldProps } from "./FormField";

const LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

type Props<Values extends FieldValues> = FieldProps<Values> & { label?: string; isNew?: boolean };

export default function PasswordField<Values extends FieldValues>({
	label = getText("auth.password"),
	isNew,
	...fieldProps
}: Props<Values>): ReactNode {
	const [isVisible, setIsVisible] = useState(false);
	return (
		<FormField
			{...fieldProps}
			label={label}
			placeholder={isNew ? getText("auth.passwordHint", LIMITS) : undefined}
			invalidMessage={
				isNew ? getText("auth.errors.newPassword", LIMITS) : getText("auth.errors.currentPassword")
			}
			secureTextEntry={!isVisible}
			autoComplete={isNew ? "new-password" : "current-password"}
			trailing={
				<IconButton
					variant="muted"
					icon={isVisible ? "eye-off-outline" : "eye-outline"}
					label={getText(isVisible ? "auth.hidePassword" : "auth.showPassword")}
					onPress={() => setIsVisible(!isVisible)}
				/>
			}
		/>
	);
}
