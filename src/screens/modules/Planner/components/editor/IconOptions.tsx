import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import HobbyIcon from "@/components/HobbyIcon";
import { getText } from "@/i18n/getText";
import { FIXED_COLORS } from "@/theme/colors";
import { HOBBY_ICONS } from "@/theme/hobbyIcons";
import { useTheme } from "@/theme/ThemeContext";
import OptionGrid from "./OptionGrid";

/** In a narrower window, each of seven columns would be smaller than a touch target. */
const MIN_SEVEN_COLUMN_WINDOW_WIDTH = 375;

type Props = { value: string; color: string; onChange: (icon: string) => void };

export default function IconOptions({ value, color, onChange }: Props): ReactNode {
	const { colors } = useTheme();
	const { width } = useWindowDimensions();
	const options = HOBBY_ICONS.map(({ name: icon }) => ({
		value: icon,
		label: getText(`hobbyIcons.${icon}`),
		backgroundColor: icon === value ? color : colors.background,
		content: (
			<HobbyIcon
				icon={icon}
				size={24}
				color={icon === value ? FIXED_COLORS.white : colors.textMuted}
			/>
		),
	}));
	return (
		<OptionGrid
			label={getText("editor.icon")}
			options={options}
			columnCount={width < MIN_SEVEN_COLUMN_WINDOW_WIDTH ? 5 : 7}
			value={value}
			onChange={onChange}
		/>
	);
}
