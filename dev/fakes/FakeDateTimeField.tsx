import { format } from "date-fns/format";
import { parse } from "date-fns/parse";
import type { ReactNode } from "react";
import { TextInput } from "react-native";
import type { DateTimeFieldProps } from "@/services/system";

export const DATE_TIME_PATTERNS = { date: "yyyy-MM-dd", time: "HH:mm" };

/** Stands in for the system's picker with a text field that a test can type into. */
export default function FakeDateTimeField({
	mode,
	label,
	value,
	onChange,
}: DateTimeFieldProps): ReactNode {
	const pattern = DATE_TIME_PATTERNS[mode];
	return (
		<TextInput
			aria-label={label}
			value={format(value, pattern)}
			onChangeText={(text) => onChange(parse(text, pattern, value))}
		/>
	);
}
