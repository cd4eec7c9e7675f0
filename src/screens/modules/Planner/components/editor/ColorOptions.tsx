import type { ReactNode } from "react";
import Icon from "@/components/Icon";
import { getText } from "@/i18n/getText";
import { FIXED_COLORS, HOBBY_COLORS } from "@/theme/colors";
import OptionGrid from "./OptionGrid";

const COLOR_NAMES: readonly (keyof typeof HOBBY_COLORS)[] = [
	"orange",
	"ochre",
	"olive",
	"green",
	"teal",
	"blue",
	"indigo",
	"purple",
	"pink",
	"brown",
];

type Props = { value: string; onChange: (color: string) => void };

export default function ColorOptions({ value, onChange }: Props): ReactNode {
	const options = COLOR_NAMES.map((name) => ({
		value: HOBBY_COLORS[name],
		label: getText(`hobbyColors.${name}`),
		backgroundColor: HOBBY_COLORS[name],
		content: HOBBY_COLORS[name] === value && (
			<Icon name="checkmark" customColor={FIXED_COLORS.white} />
		),
	}));
	return (
		<OptionGrid
			label={getText("editor.color")}
			options={options}
			columnCount={5}
			value={value}
			onChange={onChange}
		/>
	);
}
