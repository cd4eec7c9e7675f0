import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import FilteredView from "@/components/media/FilteredView";
import OptionScroller from "@/components/OptionScroller";
import Touchable from "@/components/Touchable";
import { FILTER_IDS, type FilterId, FILTERS } from "@/domain/media/filters";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";
import SampleScene from "./SampleScene";

type Props = { value: FilterId; isDisabled: boolean; onChange: (filterId: FilterId) => void };

export default function FilterCarousel({ value, isDisabled, onChange }: Props): ReactNode {
	const styles = useStyles();
	return (
		<OptionScroller label={getText("camera.filter")}>
			{FILTER_IDS.map((filterId) => (
				<Touchable
					key={filterId}
					role="radio"
					aria-checked={filterId === value}
					disabled={isDisabled}
					onPress={() => onChange(filterId)}
					style={styles.option}
				>
					<View style={[styles.frame, filterId === value && styles.selected]}>
						<FilteredView filter={FILTERS[filterId]} style={styles.sample}>
							<SampleScene />
						</FilteredView>
					</View>
					<AppText
						variant="captionStrong"
						color={filterId === value ? "primary" : "textMuted"}
						isCompact
					>
						{getText(`camera.filters.${filterId}`)}
					</AppText>
				</Touchable>
			))}
		</OptionScroller>
	);
}

const useStyles = createThemedStyles((colors) => ({
	option: { alignItems: "center", gap: SPACING.xs },
	frame: { padding: 2, borderWidth: 2, borderColor: "transparent", borderRadius: RADIUS.card },
	selected: { borderColor: colors.primary },
	sample: { width: 52, height: 52, borderRadius: RADIUS.field },
}));
