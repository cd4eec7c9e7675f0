import type { ReactElement } from "react";
import { SvgWidget } from "react-native-android-widget";
import type { WidgetCheckbox, WidgetRow } from "@/services/widget";
import { FIXED_COLORS } from "@/theme/colors";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { buildCompletionAction, buildLinkAction } from "./clickActions";
import { buildCheckedSvg, buildUncheckedSvg } from "./icons";

type Props = { row: WidgetRow; checkbox: WidgetCheckbox };

export default function Checkbox({ row, checkbox }: Props): ReactElement {
	return checkbox.isChecked ? (
		<SvgWidget
			svg={buildCheckedSvg(row.color, FIXED_COLORS.white)}
			style={styles.target}
			{...buildLinkAction({ url: row.link.url, label: checkbox.checkedLabel })}
		/>
	) : (
		<SvgWidget
			svg={buildUncheckedSvg(row.color)}
			style={styles.target}
			{...buildCompletionAction(row.sessionId, checkbox.uncheckedLabel)}
		/>
	);
}

const styles = {
	target: {
		width: TOUCH_TARGET_SIZE,
		height: TOUCH_TARGET_SIZE,
		padding: SPACING.sm,
		borderRadius: TOUCH_TARGET_SIZE / 2,
	},
} as const;
