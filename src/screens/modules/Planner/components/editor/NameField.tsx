import { MAX_HOBBY_NAME_LENGTH } from "@whittle/contract/limits";
import { removeUnstorableCharacters } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import TextField from "@/components/TextField";
import { getText } from "@/i18n/getText";
import type { HobbyFormValues } from "../../hooks/useHobbyForm";

type Props = { onChange: (name: string) => void };

export default function NameField({ onChange }: Props): ReactNode {
	const {
		field: { ref, ...name },
		fieldState,
	} = useController<HobbyFormValues, "name">({ name: "name" });

	function handleChangeText(text: string): void {
		const storableText = removeUnstorableCharacters(text);
		name.onChange(storableText);
		onChange(storableText);
	}

	return (
		<TextField
			ref={ref}
			isOnCard
			label={getText("editor.name")}
			placeholder={getText("editor.namePlaceholder")}
			returnKeyType="done"
			value={name.value}
			error={fieldState.invalid ? formatNameError(name.value) : undefined}
			onChangeText={handleChangeText}
		/>
	);
}

function formatNameError(name: string): string {
	return name.trim() === ""
		? getText("editor.nameMissing")
		: getText("editor.nameInvalid", { max: MAX_HOBBY_NAME_LENGTH });
}
