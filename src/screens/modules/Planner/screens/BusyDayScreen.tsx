import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import Sheet from "@/components/sheet/Sheet";
import SwitchRow from "@/components/SwitchRow";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { selectOpenEntries } from "@/store/selectors/entrySelectors";
import { selectTimeOffMoves } from "@/store/selectors/replanSelectors";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import type { ScreenProps } from "@/types/navigation";
import MoveRow from "../components/MoveRow";
import { useTimeOffActions } from "../hooks/useTimeOffActions";

/** Takes one date off, and shows beforehand what happens to each of its sessions. */
export default function BusyDayScreen({ navigation, route }: ScreenProps<"BusyDay">): ReactNode {
	const { date } = route.params;
	const closeScreen = useCloseScreen();
	const { saveRange } = useTimeOffActions();
	const state = useFocusedUserState();
	const [shouldMoveSessions, setShouldMoveSessions] = useState(true);
	const range = { startDate: date, endDate: date };
	const entries = selectOpenEntries(state, range);
	const possibleMoves = selectTimeOffMoves(state, range);
	const moves = shouldMoveSessions ? possibleMoves : [];

	function handleConfirmPress(): void {
		closeScreen();
		saveRange(range, { moveCount: moves.length });
	}

	return (
		<Sheet
			title={formatDate(date, "longDate")}
			caption={getText(entries.length === 0 ? "busyDay.emptyCaption" : "busyDay.caption")}
			footer={<Button label={getText("busyDay.confirm")} onPress={handleConfirmPress} />}
		>
			{entries.length > 0 && (
				<ListCard>
					<View style={styles.sessions}>
						{entries.map(({ session, hobby }) => (
							<MoveRow
								key={session.id}
								hobby={hobby}
								session={session}
								date={moves.find((move) => move.session.id === session.id)?.date}
							/>
						))}
					</View>
					{possibleMoves.length > 0 && (
						<SwitchRow
							title={getText("timeOff.moveSessions")}
							value={shouldMoveSessions}
							onChange={setShouldMoveSessions}
						/>
					)}
				</ListCard>
			)}
			<ListCard>
				<ListRow
					icon="airplane-outline"
					title={getText("busyDay.extend")}
					hasChevron
					onPress={() => navigation.replace("TimeOff", { date, isDateSelected: true })}
				/>
			</ListCard>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	sessions: { gap: SPACING.sm, paddingVertical: ROW_GAP },
});
