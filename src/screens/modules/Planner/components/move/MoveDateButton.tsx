import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import HatchPattern from "@/components/HatchPattern";
import Touchable from "@/components/Touchable";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import type { MoveOption } from "@/store/selectors/moveSelectors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";
import { formatAvailability, joinLabel } from "../../utils/formatLabel";
import DayLabel from "../DayLabel";

type Props = { option: MoveOption; isSuggested: boolean; onPress: () => void };

/** A date with one dot for each session that it already has. */
export default function MoveDateButton({ option, isSuggested, onPress }: Props): ReactNode {
	const styles = useStyles();
	const { date, hobbies, availability, isAllowed } = option;
	const isAvailable = availability === "available";
	const label = joinLabel(
		formatDate(date, "longDate"),
		getText("session.count", { count: hobbies.length }),
		formatAvailability(availability),
		isSuggested && getText("move.suggested"),
	);

	return (
		<Touchable aria-label={label} disabled={!isAllowed} onPress={onPress} style={styles.button}>
			<View
				style={[
					styles.tile,
					isAllowed && isAvailable && styles.free,
					isSuggested && styles.suggested,
				]}
			>
				{!isAvailable && <HatchPattern style={StyleSheet.absoluteFill} />}
				<DayLabel date={date} isHighlighted={isSuggested} />
				<View style={styles.dots}>
					{hobbies.map(({ color }, index) => (
						<View key={index} style={[styles.dot, { backgroundColor: color }]} />
					))}
				</View>
			</View>
			{isSuggested && (
				<View style={styles.badge}>
					<AppText variant="small" color="onPrimary" allowFontScaling={false}>
						{getText("move.suggested")}
					</AppText>
				</View>
			)}
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	button: { flex: 1, paddingBottom: SPACING.sm },
	tile: {
		flexGrow: 1,
		gap: 2,
		paddingTop: 6,
		paddingBottom: 10,
		borderWidth: 1.5,
		borderColor: "transparent",
		borderRadius: RADIUS.field,
	},
	free: { backgroundColor: colors.background },
	suggested: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
	dots: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "center",
		gap: 2,
		minHeight: 7,
		paddingHorizontal: 2,
	},
	dot: { width: 7, height: 7, borderRadius: RADIUS.full },
	badge: {
		position: "absolute",
		bottom: 0,
		alignSelf: "center",
		paddingHorizontal: 5,
		paddingVertical: 1,
		borderRadius: RADIUS.full,
		backgroundColor: colors.primary,
	},
}));
