import type { ReactElement } from "react";
import { FlexWidget, type HexColor } from "react-native-android-widget";
import type { WidgetRow } from "@/services/widget";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import Checkbox from "./Checkbox";
import { buildLinkAction } from "./clickActions";
import Label from "./Label";
import type { HexPalette } from "./palette";

type Props = { row: WidgetRow; colors: HexPalette };

export default function SessionRow({ row, colors }: Props): ReactElement {
	const nameColor = row.checkbox?.isChecked ? colors.textMuted : colors.text;
	return (
		<FlexWidget style={styles.row} {...buildLinkAction(row.link)}>
			<FlexWidget style={{ ...styles.colorBar, backgroundColor: row.color as HexColor }} />
			<FlexWidget style={styles.name}>
				<Label text={row.name} variant="label" color={nameColor} />
			</FlexWidget>
			<Label text={row.caption} variant="caption" color={colors.textMuted} />
			{row.checkbox ? (
				<Checkbox row={row} checkbox={row.checkbox} />
			) : (
				<FlexWidget style={styles.spacer} />
			)}
		</FlexWidget>
	);
}

const styles = {
	row: {
		flexDirection: "row",
		alignItems: "center",
		width: "match_parent",
		height: TOUCH_TARGET_SIZE,
	},
	colorBar: { width: 4, height: 24, marginLeft: SPACING.sm, borderRadius: 2 },
	name: { flex: 1, width: 0, marginHorizontal: SPACING.sm },
	spacer: { width: SPACING.sm },
} as const;
