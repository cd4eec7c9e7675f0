import { zodResolver } from "@hookform/resolvers/zod";
import type { ErrorCode } from "@whittle/contract/api";
import { type Control, type DefaultValues, type FieldValues, useForm } from "react-hook-form";
import type { z } from "zod";
import { getText, type TextKey } from "@/i18n/getText";
import { ApiError } from "@/services/api/ApiError";

const ERROR_TEXT_KEYS: Partial<Record<ErrorCode, TextKey>> = {
	invalid_credentials: "auth.errors.invalidCredentials",
	wrong_password: "auth.errors.wrongPassword",
	email_taken: "auth.errors.emailTaken",
	rate_limited: "auth.errors.rateLimited",
};

export type Submission = {
	isSubmitting: boolean;
	/** Why the last request failed. */
	requestError: string | undefined;
	submitForm: () => void;
};

export type AccountForm<Values extends FieldValues> = Submission & {
	control: Control<Values>;
	getValues: () => Values;
};

/** A form that validates with the server's `schema`, and turns a failed request into a message. */
export function useAccountForm<Values extends FieldValues>(
	schema: z.ZodType<Values, Values>,
	defaultValues: DefaultValues<Values>,
	onSubmit: (values: Values) => Promise<void>,
): AccountForm<Values> {
	const { control, formState, getValues, handleSubmit, setError } = useForm<Values>({
		resolver: zodResolver(schema),
		defaultValues,
	});
	const { isSubmitting, errors } = formState;

	const sendValues = handleSubmit((values) =>
		onSubmit(values).catch((error) =>
			setError("root", { message: getText(getErrorTextKey(error)) }),
		),
	);

	function submitForm(): void {
		if (!isSubmitting) {
			void sendValues();
		}
	}

	return { control, getValues, isSubmitting, requestError: errors.root?.message, submitForm };
}

function getErrorTextKey(error: unknown): TextKey {
	if (!(error instanceof ApiError)) {
		return "auth.errors.unexpected";
	}
	if (error.status === null) {
		return "auth.errors.network";
	}
	return (error.code && ERROR_TEXT_KEYS[error.code]) ?? "auth.errors.unexpected";
}
