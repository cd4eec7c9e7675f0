import type { ReactElement } from "react";
import { FlexWidget, ListWidget } from "react-native-android-widget";
import { joinCaption } from "@/i18n/formatList";
import type { NoticePage } from "@/services/widget";
import { SPACING } from "@/theme/metrics";
import { buildLinkAction } from "./clickActions";
import Label from "./Label";
import type { HexPalette } from "./palette";

type Props = { page: NoticePage; colors: HexPalette };

export default function Notice({ page, colors }: Props): ReactElement {
	const { heading, message, homeUrl } = page;
	const link = { url: homeUrl, label: joinCaption(heading, message) };
	return (
		<ListWidget>
			<FlexWidget style={styles.notice} {...buildLinkAction(link)}>
				<Label text={heading} variant="bodyStrong" color={colors.text} />
				<Label
					text={message}
					variant="caption"
					color={colors.textMuted}
					textAlign="center"
					maxLines={2}
				/>
			</FlexWidget>
		</ListWidget>
	);
}

const styles = {
	notice: {
		alignItems: "center",
		justifyContent: "center",
		width: "match_parent",
		height: "match_parent",
		paddingBottom: SPACING.xs,
	},
} as const;
