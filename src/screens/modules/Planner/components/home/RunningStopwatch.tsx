import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import Icon from "@/components/Icon";
import IconButton from "@/components/IconButton";
import ElapsedClock from "@/components/timer/ElapsedClock";
import Touchable from "@/components/Touchable";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { pauseStopwatch } from "@/store/actions/timerActions";
import { selectRunningTimer, selectSessionHobby } from "@/store/selectors/sessionSelectors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, ROW_GAP, SPACING } from "@/theme/metrics";

export default function RunningStopwatch(): ReactNode {
	const styles = useStyles();
	const navigation = useNavigation();
	const store = useUserStore();
	const timer = useUserState(selectRunningTimer);
	const hobby = useUserState((state) => timer && selectSessionHobby(state, timer.sessionId));
	if (!timer || !hobby) {
		return null;
	}

	const { sessionId } = timer;
	return (
		<View style={styles.banner}>
			<Touchable
				aria-label={getText("record.runningStopwatch", { name: hobby.name })}
				onPress={() => navigation.navigate("Record", { sessionId })}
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
				onPress={() => pauseStopwatch(store, sessionId)}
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
