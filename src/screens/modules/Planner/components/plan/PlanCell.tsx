import { useNavigation } from "@react-navigation/native";
import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import HatchPattern from "@/components/HatchPattern";
import SessionMark from "@/components/SessionMark";
import Touchable from "@/components/Touchable";
import { formatDate } from "@/i18n/formatDate";
import { formatList } from "@/i18n/formatList";
import { formatSessionState } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import type { GridCell } from "@/store/selectors/planGridSelectors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { formatAvailability, joinLabel } from "../../utils/formatLabel";

type Props = { hobby: Hobby; cell: GridCell };

export default function PlanCell({ hobby, cell }: Props): ReactNode {
	const styles = useStyles();
	const navigation = useNavigation();
	const { date, entries, availability } = cell;
	const shownEntry = entries.find(({ state }) => state === "done") ?? entries[0];

	return (
		<Touchable
			aria-label={formatCellLabel(hobby, cell)}
			onPress={() => navigation.navigate("PlanDay", { hobbyId: hobby.id, date })}
			style={styles.cell}
		>
			{shownEntry || availability === "available" ? (
				<SessionMark hobby={hobby} state={shownEntry?.state} />
			) : (
				<HatchPattern style={styles.hatch} />
			)}
			{entries.length > 1 && (
				<View style={styles.count}>
					<AppText variant="small" color="background" isCentered isCompact>
						{entries.length}
					</AppText>
				</View>
			)}
		</Touchable>
	);
}

function formatCellLabel({ name }: Hobby, { date, entries, availability }: GridCell): string {
	const dateText = formatDate(date, "longDate");
	if (entries.length === 0) {
		const emptyText = getText("plan.emptyCell", { name, date: dateText });
		return joinLabel(emptyText, formatAvailability(availability));
	}
	const stateTexts = entries.map(({ state }) => formatSessionState(state));
	return joinLabel(name, dateText, formatList(stateTexts));
}

const useStyles = createThemedStyles((colors) => ({
	cell: { flex: 1, alignItems: "center", justifyContent: "center", height: TOUCH_TARGET_SIZE },
	hatch: { width: "88%", height: 36 },
	count: {
		position: "absolute",
		top: 0,
		right: 0,
		minWidth: 16,
		padding: 1,
		borderRadius: RADIUS.full,
		backgroundColor: colors.text,
	},
}));
