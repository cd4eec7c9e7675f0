import type { ReactElement } from "react";
import { FlexWidget, ListWidget } from "react-native-android-widget";
import type { PlanPage } from "@/services/widget";
import { SPACING } from "@/theme/metrics";
import { buildLinkAction } from "./clickActions";
import Label from "./Label";
import type { HexPalette } from "./palette";
import SessionRow from "./SessionRow";

type Props = { page: PlanPage; colors: HexPalette };

export default function SessionList({ page, colors }: Props): ReactElement {
	const { rows, footer, homeUrl } = page;
	return (
		<ListWidget>
			{rows.map((row) => (
				<SessionRow key={row.sessionId} row={row} colors={colors} />
			))}
			{footer !== "" && (
				<FlexWidget style={styles.footer} {...buildLinkAction({ url: homeUrl, label: footer })}>
					<Label text={footer} variant="caption" color={colors.textMuted} />
				</FlexWidget>
			)}
		</ListWidget>
	);
}

const styles = {
	footer: { width: "match_parent", paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
} as const;
