import type { ReactNode } from "react";
import HobbyIcon from "@/components/HobbyIcon";
import OptionScroller from "@/components/OptionScroller";
import Touchable from "@/components/Touchable";
import { getText } from "@/i18n/getText";
import { getTintColor } from "@/theme/colors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { HOBBY_ICONS } from "@/theme/hobbyIcons";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";

type Props = { value: string; color: string; onChange: (icon: string) => void };

export default function IconOptions({ value, color, onChange }: Props): ReactNode {
	const styles = useStyles();
	const { colors } = useTheme();
	const selectedStyle = {
		borderWidth: 2,
		borderColor: color,
		backgroundColor: getTintColor(color),
	};
	return (
		<OptionScroller label={getText("editor.icon")}>
			{HOBBY_ICONS.map((icon) => (
				<Touchable
					key={icon}
					role="radio"
					aria-label={getText(`hobbyIcons.${icon}`)}
					aria-checked={icon === value}
					onPress={() => onChange(icon)}
					style={[styles.option, icon === value && selectedStyle]}
				>
					<HobbyIcon icon={icon} size={23} color={icon === value ? color : colors.textMuted} />
				</Touchable>
			))}
		</OptionScroller>
	);
}

const useStyles = createThemedStyles((colors) => ({
	option: {
		alignItems: "center",
		justifyContent: "center",
		width: TOUCH_TARGET_SIZE,
		height: TOUCH_TARGET_SIZE,
		borderRadius: RADIUS.field,
		backgroundColor: colors.fill,
	},
}));
