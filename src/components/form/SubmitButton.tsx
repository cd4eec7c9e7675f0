import type { ReactNode } from "react";
import type { Submission } from "@/hooks/useAccountForm";
import Button from "../Button";
import type { ButtonVariant } from "../buttonVariants";
import FieldError from "../FieldError";

type Props = { form: Submission; label: string; variant?: ButtonVariant };

export default function SubmitButton({ form, label, variant }: Props): ReactNode {
	return (
		<>
			{form.requestError !== undefined && <FieldError message={form.requestError} />}
			<Button
				label={label}
				variant={variant}
				isBusy={form.isSubmitting}
				onPress={form.submitForm}
			/>
		</>
	);
}
