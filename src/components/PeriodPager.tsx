import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { SPACING } from "@/theme/metrics";
import AppText from "./AppText";
import IconButton from "./IconButton";

type Props = {
	title: string;
	caption?: ReactNode;
	previousLabel: string;
	nextLabel: string;
	hasNext?: boolean;
	onPage: (offset: -1 | 1) => void;
};

export default function PeriodPager({
	title,
	caption,
	previousLabel,
	nextLabel,
	hasNext = true,
	onPage,
}: Props): ReactNode {
	const [hasPaged, setHasPaged] = useState(false);
	useAnnouncement(hasPaged ? title : null);

	function handlePage(offset: -1 | 1): void {
		setHasPaged(true);
		onPage(offset);
	}

	return (
		<View style={styles.row}>
			<IconButton
				icon="chevron-back"
				variant="tonalAccent"
				label={previousLabel}
				isRepeatable
				onPress={() => handlePage(-1)}
			/>
			<View style={styles.text}>
				<AppText role="heading" variant="bodyStrong" isCentered isCompact>
					{title}
				</AppText>
				{typeof caption === "string" ? (
					<AppText variant="caption" color="textMuted" isCentered isCompact>
						{caption}
					</AppText>
				) : (
					caption
				)}
			</View>
			<IconButton
				icon="chevron-forward"
				variant="tonalAccent"
				label={nextLabel}
				isRepeatable
				isDisabled={!hasNext}
				onPress={() => handlePage(1)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	text: { flex: 1 },
});
