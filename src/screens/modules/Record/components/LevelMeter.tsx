import range from "lodash/range";
import type { ReactNode } from "react";
import { View } from "react-native";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";

const SEGMENT_COUNT = 24;

type Props = { level: number };

export default function LevelMeter({ level }: Props): ReactNode {
	const styles = useStyles();
	const activeCount = Math.round(level * SEGMENT_COUNT);
	return (
		<View
			accessible
			role="meter"
			aria-label={getText("voiceMemo.level")}
			aria-valuemin={0}
			aria-valuemax={SEGMENT_COUNT}
			aria-valuenow={activeCount}
			style={styles.meter}
		>
			{range(SEGMENT_COUNT).map((index) => (
				<View key={index} style={[styles.segment, index < activeCount && styles.active]} />
			))}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	meter: { flexDirection: "row", justifyContent: "center", gap: SPACING.xs },
	segment: { width: 6, height: 36, borderRadius: RADIUS.full, backgroundColor: colors.fill },
	active: { backgroundColor: colors.primary },
}));
