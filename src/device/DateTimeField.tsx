import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import Button from "@/components/Button";
import { toCalendarDate } from "@/domain/calendar/calendarDate";
import { formatDate, formatTime, is24HourClock } from "@/i18n/formatDate";
import type { DateTimeFieldProps } from "@/services/system";
import { useTheme } from "@/theme/ThemeContext";

export default function DateTimeField({
	mode,
	label,
	value,
	maximumDate,
	onChange,
}: DateTimeFieldProps): ReactNode {
	const { colors, scheme } = useTheme();
	const pickerProps = {
		mode,
		value,
		maximumDate,
		onValueChange: (_event: unknown, date: Date): void => onChange(date),
	};

	if (Platform.OS === "ios") {
		return (
			<DateTimePicker
				{...pickerProps}
				accessibilityLabel={label}
				display="compact"
				accentColor={colors.primary}
				themeVariant={scheme}
			/>
		);
	}

	const valueText =
		mode === "time" ? formatTime(value) : formatDate(toCalendarDate(value), "shortDate");
	return (
		<Button
			variant="tonal"
			isCompact
			label={valueText}
			aria-label={`${label}, ${valueText}`}
			onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: is24HourClock() })}
		/>
	);
}
