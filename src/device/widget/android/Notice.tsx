import type { ReactElement } from "react";
import { FlexWidget, ListWidget, SvgWidget } from "react-native-android-widget";
import { joinCaption } from "@/i18n/formatList";
import type { NoticePage } from "@/services/widget";
import { SPACING } from "@/theme/metrics";
import { buildLinkAction } from "./clickActions";
import { buildNoticeSvg } from "./icons";
import Label from "./Label";
import type { HexPalette } from "./palette";

type Props = { page: NoticePage; colors: HexPalette };

const ICON_SIZE = 64;

export default function Notice({ page, colors }: Props): ReactElement {
	const { icon, heading, message, homeUrl } = page;
	const link = { url: homeUrl, label: joinCaption(heading, message) };
	return (
		<ListWidget>
			<FlexWidget style={styles.notice} {...buildLinkAction(link)}>
				{icon && (
					<SvgWidget
						svg={buildNoticeSvg(icon, colors.primary)}
						style={{ ...styles.icon, backgroundColor: colors.primaryContainer }}
					/>
				)}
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
		flexGap: SPACING.xs,
	},
	icon: {
		width: ICON_SIZE,
		height: ICON_SIZE,
		marginBottom: SPACING.sm,
		padding: SPACING.md,
		borderRadius: ICON_SIZE / 2,
	},
} as const;
