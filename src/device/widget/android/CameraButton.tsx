import type { ReactElement } from "react";
import { FlexWidget, SvgWidget } from "react-native-android-widget";
import type { WidgetLink } from "@/services/widget";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { buildLinkAction } from "./clickActions";
import { buildCameraSvg } from "./icons";
import type { HexPalette } from "./palette";

type Props = { link: WidgetLink; colors: HexPalette };

const CIRCLE_SIZE = TOUCH_TARGET_SIZE - 2 * SPACING.xs;

export default function CameraButton({ link, colors }: Props): ReactElement {
	return (
		<FlexWidget style={styles.target} {...buildLinkAction(link)}>
			<SvgWidget
				svg={buildCameraSvg(colors.primary)}
				style={{ ...styles.circle, backgroundColor: colors.primaryContainer }}
			/>
		</FlexWidget>
	);
}

const styles = {
	target: { padding: SPACING.xs, borderRadius: TOUCH_TARGET_SIZE / 2 },
	circle: {
		width: CIRCLE_SIZE,
		height: CIRCLE_SIZE,
		padding: SPACING.sm,
		borderRadius: CIRCLE_SIZE / 2,
	},
} as const;
