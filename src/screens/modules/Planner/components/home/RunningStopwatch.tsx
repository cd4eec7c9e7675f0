import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import ElapsedClock from "@/components/timer/ElapsedClock";
import Touchable from "@/components/Touchable";
import { getText } from "@/i18n/getText";
import type { AgendaEntry } from "@/store/selectors/homeSelectors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, ROW_GAP, SPACING } from "@/theme/metrics";
import { useSessionActions } from "../../hooks/useSessionActions";

type Props = { entry: AgendaEntry };

export default function RunningStopwatch({ entry }: Props): ReactNode {
	const styles = useStyles();
	const actions = useSessionActions(entry);
	const { hobby, timer } = entry;
	return (
		<View style={styles.banner}>
			<Touchable
				aria-label={getText("record.runningStopwatch", { name: hobby.name })}
				onPress={actions.open}
				style={styles.summary}
			>
				<Icon name="stopwatch" color="primary" />
				<AppText variant="bodyStrong" numberOfLines={1} style={styles.name}>
					{hobby.name}
				</AppText>
				<ElapsedClock timer={timer} fontSize={26} />
			</Touchable>
			<IconButton
				variant="primary"
				icon="pause"
				label={getText("timer.pause")}
				onPress={actions.pause}
			/>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	banner: {
		flexDirection: "row",
		alignItems: "center",
		marginHorizontal: SPACING.md,
		marginBottom: SPACING.xs,
		paddingRight: SPACING.sm,
		borderRadius: RADIUS.card,
		backgroundColor: colors.primaryContainer,
	},
	summary: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: ROW_GAP,
		minHeight: 60,
		paddingHorizontal: SPACING.md,
	},
	name: { flex: 1 },
}));
