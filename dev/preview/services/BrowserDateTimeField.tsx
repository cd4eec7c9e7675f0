import { format, parse } from "date-fns";
import type { ReactNode } from "react";
import type { DateTimeFieldProps } from "@/services/system";
import { RADIUS, ROW_GAP } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { FONT_FAMILIES } from "@/theme/typography";
import { DATE_TIME_PATTERNS } from "@dev/fakes/FakeDateTimeField";

export default function BrowserDateTimeField({
	mode,
	label,
	value,
	maximumDate,
	onChange,
}: DateTimeFieldProps): ReactNode {
	const { colors, scheme } = useTheme();
	const pattern = DATE_TIME_PATTERNS[mode];
	return (
		<input
			required
			type={mode}
			aria-label={label}
			value={format(value, pattern)}
			max={maximumDate && format(maximumDate, pattern)}
			onChange={({ target }) =>
				target.validity.valid && onChange(parse(target.value, pattern, value))
			}
			style={{
				padding: ROW_GAP,
				border: 0,
				borderRadius: RADIUS.field,
				background: colors.fill,
				color: colors.text,
				colorScheme: scheme,
				font: `15px ${FONT_FAMILIES.semibold}`,
			}}
		/>
	);
}
