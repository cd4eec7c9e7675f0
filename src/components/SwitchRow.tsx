import type { ReactNode } from "react";
import { Switch } from "react-native";
import { FIXED_COLORS } from "@/theme/colors";
import { useTheme } from "@/theme/ThemeContext";
import type { IconName } from "./Icon";
import ListRow from "./ListRow";
import { usePressFilter } from "./press/usePressFilter";

type Props = {
	icon?: IconName;
	title: string;
	caption?: string;
	value: boolean;
	onChange: (value: boolean) => void;
};

export default function SwitchRow({ value, onChange, ...rowProps }: Props): ReactNode {
	const { colors } = useTheme();
	const pressFilter = usePressFilter();

	function handleValueChange(nextValue: boolean): void {
		if (pressFilter.acceptPress({ isRepeatable: false })) {
			onChange(nextValue);
		}
	}

	return (
		<ListRow
			{...rowProps}
			trailing={
				<Switch
					accessibilityLabel={rowProps.title}
					value={value}
					trackColor={{ false: colors.textMuted, true: colors.primary }}
					thumbColor={FIXED_COLORS.white}
					onValueChange={handleValueChange}
				/>
			}
		/>
	);
}
