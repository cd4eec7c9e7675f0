import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import Separator from "@/components/Separator";
import { DEFAULT_HOBBY_ICON } from "@/theme/hobbyIcons";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import type { HobbyFormValues } from "../../hooks/useHobbyForm";
import { suggestHobbyIcon } from "../../utils/suggestHobbyIcon";
import BadgeButton from "./BadgeButton";
import ColorOptions from "./ColorOptions";
import IconOptions from "./IconOptions";
import NameField from "./NameField";

type Props = { isNewHobby: boolean };

/** The color and icon grids open from the badge, so that the schedule starts in view. */
export default function IdentityFields({ isNewHobby }: Props): ReactNode {
	const color = useController<HobbyFormValues, "color">({ name: "color" }).field;
	const icon = useController<HobbyFormValues, "icon">({ name: "icon" }).field;
	const [isExpanded, setIsExpanded] = useState(false);
	const [hasPickedIcon, setHasPickedIcon] = useState(false);

	function handleNameChange(name: string): void {
		if (isNewHobby && !hasPickedIcon) {
			icon.onChange(suggestHobbyIcon(name) ?? DEFAULT_HOBBY_ICON);
		}
	}

	function handleIconChange(iconName: string): void {
		setHasPickedIcon(true);
		icon.onChange(iconName);
	}

	function handleBadgePress(): void {
		Keyboard.dismiss();
		setIsExpanded(!isExpanded);
	}

	return (
		<Card style={styles.card}>
			<View style={styles.nameRow}>
				<BadgeButton
					hobby={{ color: color.value, icon: icon.value }}
					isExpanded={isExpanded}
					onPress={handleBadgePress}
				/>
				<View style={styles.nameField}>
					<NameField onChange={handleNameChange} />
				</View>
			</View>
			{isExpanded && (
				<>
					<ColorOptions value={color.value} onChange={color.onChange} />
					<Separator />
					<IconOptions value={icon.value} color={color.value} onChange={handleIconChange} />
				</>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: ROW_GAP },
	nameRow: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
	nameField: { flex: 1 },
});
