import { MAX_HOBBY_NAME_LENGTH } from "@whittle/contract/limits";
import { removeUnstorableCharacters } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { Controller, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import HobbyBadge from "@/components/HobbyBadge";
import TextField from "@/components/TextField";
import { getText } from "@/i18n/getText";
import { ROW_GAP } from "@/theme/metrics";
import type { HobbyFormValues } from "../../hooks/useHobbyForm";
import ColorOptions from "./ColorOptions";
import IconOptions from "./IconOptions";

export default function IdentityFields(): ReactNode {
	const color = useController<HobbyFormValues, "color">({ name: "color" }).field;
	const icon = useController<HobbyFormValues, "icon">({ name: "icon" }).field;

	return (
		<Card style={styles.card}>
			<View style={styles.nameRow}>
				<HobbyBadge hobby={{ color: color.value, icon: icon.value }} size={72} />
				<View style={styles.nameField}>
					<Controller<HobbyFormValues, "name">
						name="name"
						render={({ field, fieldState }) => (
							<TextField
								ref={field.ref}
								isOnCard
								label={getText("editor.name")}
								placeholder={getText("editor.namePlaceholder")}
								returnKeyType="done"
								value={field.value}
								error={fieldState.invalid ? formatNameError(field.value) : undefined}
								onChangeText={(text) => field.onChange(removeUnstorableCharacters(text))}
							/>
						)}
					/>
				</View>
			</View>
			<ColorOptions value={color.value} onChange={color.onChange} />
			<IconOptions value={icon.value} color={color.value} onChange={icon.onChange} />
		</Card>
	);
}

function formatNameError(name: string): string {
	return name.trim() === ""
		? getText("editor.nameMissing")
		: getText("editor.nameInvalid", { max: MAX_HOBBY_NAME_LENGTH });
}

const styles = StyleSheet.create({
	card: { gap: ROW_GAP },
	nameRow: { flexDirection: "row", gap: ROW_GAP },
	nameField: { flex: 1 },
});
