import type { ReactElement } from "react";
import { FlexWidget, ListWidget, SvgWidget } from "react-native-android-widget";
import { joinCaption } from "@/i18n/formatList";
import type { WidgetPage } from "@/services/widget";
import { SPACING } from "@/theme/metrics";
import { buildLinkAction } from "./clickActions";
import Label from "./Label";
import type { HexPalette } from "./palette";

type Props = { page: WidgetPage; colors: HexPalette };

/** Shows the date as well, because "Today" is stale until the first update after midnight. */
export default function Title({ page, colors }: Props): ReactElement {
	const dateLabel = page.kind === "plan" && page.dateLabel;
	const link = { url: page.homeUrl, label: joinCaption(page.title, dateLabel) };
	return (
		<ListWidget>
			<FlexWidget style={styles.title} {...buildLinkAction(link)}>
				<SvgWidget svg={require("../../../../assets/logo.svg")} style={styles.logo} />
				<FlexWidget>
					<Label
						text={page.title}
						variant="bodyStrong"
						color={colors.text}
						allowFontScaling={false}
					/>
					{dateLabel && (
						<Label
							text={dateLabel}
							variant="small"
							color={colors.textMuted}
							allowFontScaling={false}
						/>
					)}
				</FlexWidget>
			</FlexWidget>
		</ListWidget>
	);
}

const styles = {
	title: {
		flexDirection: "row",
		alignItems: "center",
		width: "match_parent",
		height: "match_parent",
	},
	logo: { width: 26, height: 26, marginHorizontal: SPACING.sm },
} as const;
