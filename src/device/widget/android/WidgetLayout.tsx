import type { ReactElement } from "react";
import { FlexWidget } from "react-native-android-widget";
import type { WidgetPage } from "@/services/widget";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import CameraButton from "./CameraButton";
import Notice from "./Notice";
import type { HexPalette } from "./palette";
import SessionList from "./SessionList";
import Title from "./Title";

type Props = { page: WidgetPage; colors: HexPalette };

/**
 * The library calls these components as plain functions: none may use a hook, or return a fragment
 * or null. Two click targets outside a ListWidget cancel each other when they are registered in
 * the same millisecond, so every target but the camera button is in one.
 */
export default function WidgetLayout({ page, colors }: Props): ReactElement {
	return (
		<FlexWidget style={{ ...styles.card, backgroundColor: colors.surface }}>
			<FlexWidget style={styles.header}>
				<FlexWidget style={styles.title}>
					<Title page={page} colors={colors} />
				</FlexWidget>
				{page.cameraLink && <CameraButton link={page.cameraLink} colors={colors} />}
			</FlexWidget>
			<FlexWidget style={styles.body}>
				{page.kind === "plan" ? (
					<SessionList page={page} colors={colors} />
				) : (
					<Notice page={page} colors={colors} />
				)}
			</FlexWidget>
		</FlexWidget>
	);
}

const styles = {
	card: {
		width: "match_parent",
		height: "match_parent",
		padding: SPACING.sm,
		borderRadius: RADIUS.sheet,
	},
	header: { flexDirection: "row", width: "match_parent", height: TOUCH_TARGET_SIZE },
	title: { flex: 1, width: 0, height: "match_parent" },
	body: { flex: 1, width: "match_parent", height: 0 },
} as const;
