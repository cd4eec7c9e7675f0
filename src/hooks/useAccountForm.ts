import type { ErrorCode } from "@whittle/contract/api";
import {
	type Control,
	type DefaultValues,
	type FieldError,
	type FieldValues,
	type Path,
	useForm,
	type UseFormSetValue,
} from "react-hook-form";
import type { z } from "zod";
import { formatRequestError } from "@/i18n/formatRequestError";
import { ApiError } from "@/services/api/ApiError";
import { createFormResolver } from "@/utils/createFormResolver";
import { useServices } from "./useRuntime";

const REQUEST_ERROR_TYPE = "request";

export type Submission = {
	isSubmitting: boolean;
	/** Why the last request failed, unless a field shows that. */
	requestError: string | undefined;
	submitForm: () => void;
};

export type AccountForm<Values extends FieldValues> = Submission & {
	control: Control<Values>;
	getValues: () => Values;
	setValue: UseFormSetValue<Values>;
};

type Options<Values extends FieldValues> = {
	schema: z.ZodType<Values, Values>;
	defaultValues: DefaultValues<Values>;
	/** The field that shows the server's error of each code. */
	fieldsByErrorCode?: Partial<Record<ErrorCode, Path<Values>>>;
	onSubmit: (values: Values) => Promise<void>;
};

/** A schema's messages are for developers, so `invalidMessage` replaces them. */
export function formatFieldError(
	error: FieldError | undefined,
	invalidMessage: string,
): string | undefined {
	if (error === undefined) {
		return undefined;
	}
	return error.type === REQUEST_ERROR_TYPE ? error.message : invalidMessage;
}

/** A form that validates with the server's `schema`, and turns a failed request into a message. */
export function useAccountForm<Values extends FieldValues>({
	schema,
	defaultValues,
	fieldsByErrorCode = {},
	onSubmit,
}: Options<Values>): AccountForm<Values> {
	const { reportError } = useServices();
	const { control, formState, getValues, handleSubmit, setError, setValue } = useForm<Values>({
		resolver: createFormResolver(schema),
		defaultValues,
	});
	const { isSubmitting, errors } = formState;

	function handleError(error: unknown): void {
		const isApiError = error instanceof ApiError;
		if (!isApiError) {
			reportError(error);
		}
		const field = isApiError && error.code !== null ? fieldsByErrorCode[error.code] : undefined;
		setError(field ?? "root", { type: REQUEST_ERROR_TYPE, message: formatRequestError(error) });
	}

	const sendValues = handleSubmit((values) => onSubmit(values).catch(handleError));

	function submitForm(): void {
		if (!isSubmitting) {
			void sendValues();
		}
	}

	return {
		control,
		getValues,
		setValue,
		isSubmitting,
		requestError: errors.root?.message,
		submitForm,
	};
}
