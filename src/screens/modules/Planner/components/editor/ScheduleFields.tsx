import sortBy from "lodash/sortBy";
import xor from "lodash/xor";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import Card from "@/components/Card";
import FieldError from "@/components/FieldError";
import SectionTitle from "@/components/SectionTitle";
import SegmentedControl from "@/components/SegmentedControl";
import { WEEKDAYS } from "@/domain/calendar/calendarDate";
import { formatWeekday } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { ROW_GAP } from "@/theme/metrics";
import type { HobbyFormValues } from "../../hooks/useHobbyForm";
import AvailabilityField from "./AvailabilityField";
import RoundOption from "./RoundOption";
import SchedulePreview from "./SchedulePreview";

const PER_WEEK_OPTIONS = [1, 2, 3, 4, 5, 6, 7];

type Props = { hobbyId: string };

/** The preview comes last, because its height changes with each of the controls. */
export default function ScheduleFields({ hobbyId }: Props): ReactNode {
	const mode = useController<HobbyFormValues, "scheduleMode">({ name: "scheduleMode" }).field;
	const perWeek = useController<HobbyFormValues, "perWeek">({ name: "perWeek" }).field;
	const { field: weekdays, fieldState } = useController<HobbyFormValues, "weekdays">({
		name: "weekdays",
	});

	const weekdayOptions = WEEKDAYS.map((weekday) => (
		<RoundOption
			key={weekday}
			role="checkbox"
			label={formatWeekday(weekday, "weekday")}
			text={formatWeekday(weekday, "weekdayInitial")}
			isSelected={weekdays.value.includes(weekday)}
			onPress={() => weekdays.onChange(sortBy(xor(weekdays.value, [weekday])))}
		/>
	));
	const countOptions = PER_WEEK_OPTIONS.map((count) => (
		<RoundOption
			key={count}
			role="radio"
			label={getText("hobby.perWeek", { count })}
			text={String(count)}
			isSelected={count === perWeek.value}
			onPress={() => perWeek.onChange(count)}
		/>
	));

	return (
		<>
			<SectionTitle title={getText("editor.schedule")} />
			<Card style={styles.card}>
				<SegmentedControl
					label={getText("editor.schedule")}
					options={["weekdays", "count"]}
					value={mode.value}
					getOptionLabel={(option) => getText(`editor.scheduleMode.${option}`)}
					onChange={mode.onChange}
				/>
				<View style={styles.options}>
					{mode.value === "weekdays" ? weekdayOptions : countOptions}
				</View>
				{mode.value === "weekdays" && fieldState.invalid && (
					<FieldError message={getText("editor.weekdaysMissing")} />
				)}
				<AvailabilityField />
				<SchedulePreview hobbyId={hobbyId} />
			</Card>
		</>
	);
}

const styles = StyleSheet.create({
	card: { gap: ROW_GAP },
	options: { flexDirection: "row" },
});
