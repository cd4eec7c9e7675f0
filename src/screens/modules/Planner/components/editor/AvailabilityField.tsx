import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import ListRow from "@/components/ListRow";
import Separator from "@/components/Separator";
import { formatWeekdays } from "@/i18n/formatHobby";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import type { HobbyFormValues } from "../../hooks/useHobbyForm";
import UnavailableWeekdayPicker from "../UnavailableWeekdayPicker";

export default function AvailabilityField(): ReactNode {
	const { value, onChange } = useController<HobbyFormValues, "unavailableWeekdays">({
		name: "unavailableWeekdays",
	}).field;
	const [isExpanded, setIsExpanded] = useState(false);
	const summary = formatWeekdays(value) || getText("unavailableDays.none");

	return (
		<View>
			<Separator />
			<ListRow
				icon="moon-outline"
				title={getText("unavailableDays.title")}
				// A summary that wraps would move the toggles.
				value={isExpanded ? undefined : summary}
				isExpanded={isExpanded}
				onPress={() => setIsExpanded(!isExpanded)}
			/>
			{isExpanded && (
				<View style={styles.picker}>
					<UnavailableWeekdayPicker value={value} onChange={onChange} />
					<AppText variant="caption" color="textMuted">
						{getText("editor.unavailableCaption")}
					</AppText>
				</View>
			)}
			<Separator />
		</View>
	);
}

const styles = StyleSheet.create({
	picker: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
