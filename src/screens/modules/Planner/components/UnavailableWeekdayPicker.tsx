import { MAX_UNAVAILABLE_WEEKDAY_COUNT } from "@whittle/contract/limits";
import type { Weekday } from "@whittle/contract/primitives";
import sortBy from "lodash/sortBy";
import xor from "lodash/xor";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import HatchPattern from "@/components/HatchPattern";
import Touchable from "@/components/Touchable";
import { WEEKDAYS } from "@/domain/calendar/calendarDate";
import { formatWeekday } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";

type Props = { value: readonly Weekday[]; onChange: (weekdays: Weekday[]) => void };

/** Seven toggles, of which one always stays available. */
export default function UnavailableWeekdayPicker({ value, onChange }: Props): ReactNode {
	const styles = useStyles();
	const isAtLimit = value.length === MAX_UNAVAILABLE_WEEKDAY_COUNT;
	return (
		<View style={styles.picker}>
			<View style={styles.row}>
				{WEEKDAYS.map((weekday) => {
					const isUnavailable = value.includes(weekday);
					return (
						<Touchable
							key={weekday}
							role="checkbox"
							aria-label={getText("unavailableDays.weekday", {
								weekday: formatWeekday(weekday, "weekday"),
							})}
							aria-checked={isUnavailable}
							disabled={isAtLimit && !isUnavailable}
							onPress={() => onChange(sortBy(xor(value, [weekday])))}
							style={styles.target}
						>
							<View style={[styles.tile, isUnavailable && styles.unavailable]}>
								{isUnavailable && <HatchPattern style={styles.hatch} />}
								<AppText variant="label" color={isUnavailable ? "text" : "textMuted"} isCompact>
									{formatWeekday(weekday, "weekdayInitial")}
								</AppText>
							</View>
						</Touchable>
					);
				})}
			</View>
			{isAtLimit && (
				<AppText variant="caption" color="textMuted">
					{getText("unavailableDays.limit")}
				</AppText>
			)}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	picker: { gap: SPACING.sm },
	row: { flexDirection: "row" },
	target: { flex: 1, height: TOUCH_TARGET_SIZE, paddingHorizontal: 3, paddingVertical: 2 },
	tile: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADIUS.field,
		backgroundColor: colors.fill,
	},
	unavailable: { borderWidth: 1.5, borderColor: colors.textMuted, backgroundColor: colors.surface },
	hatch: { ...StyleSheet.absoluteFill, borderRadius: 0 },
}));
