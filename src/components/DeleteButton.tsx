import type { ReactNode } from "react";
import { useServices } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import IconButton from "./IconButton";

type Props = { label: string; title: string; message: string; onConfirm: () => void };

/** An icon button that asks for confirmation with `title` and `message`. */
export default function DeleteButton({ label, title, message, onConfirm }: Props): ReactNode {
	const { requestConfirmation } = useServices();

	async function handlePress(): Promise<void> {
		if (
			await requestConfirmation({
				title,
				message,
				confirmLabel: getText("common.delete"),
				cancelLabel: getText("common.cancel"),
			})
		) {
			onConfirm();
		}
	}

	return <IconButton icon="trash-outline" label={label} onPress={handlePress} />;
}
