import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Screen from "@/components/Screen";
import ScreenTitle from "@/components/ScreenTitle";
import ScrollContent from "@/components/ScrollContent";
import SectionTitle from "@/components/SectionTitle";
import SegmentedControl from "@/components/SegmentedControl";
import TrackButton from "@/components/sound/TrackButton";
import VolumeSlider from "@/components/sound/VolumeSlider";
import TimerControls from "@/components/timer/TimerControls";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { TRACK_IDS } from "@/services/audio";
import { adjustFocus, pauseFocus, setFocusMode, startFocus } from "@/store/actions/focusActions";
import { SPACING } from "@/theme/metrics";
import FocusRing from "../components/FocusRing";
import ResetButton from "../components/ResetButton";

export default function FocusScreen(): ReactNode {
	const store = useUserStore();
	const timer = useUserState(({ focus }) => focus[focus.selectedMode]);
	const { mode, running } = timer;

	return (
		<Screen>
			<ScreenTitle title={getText("tabs.Focus")} trailing={<ResetButton timer={timer} />} />
			<ScrollContent>
				<SegmentedControl
					label={getText("tabs.Focus")}
					options={["countdown", "stopwatch"]}
					value={mode}
					getOptionLabel={(option) => getText(`focus.modes.${option}`)}
					onChange={(option) => setFocusMode(store, option)}
				/>
				<View style={styles.timer}>
					<FocusRing timer={timer} />
					<TimerControls
						size={76}
						isRunning={running}
						canAdjust
						onAdjust={(deltaSec) => adjustFocus(store, mode, deltaSec)}
						onToggle={() => (running ? pauseFocus(store, mode) : startFocus(store, mode))}
					/>
				</View>
				<SectionTitle
					title={getText("sounds.title")}
					trailing={
						<View style={styles.volume}>
							<VolumeSlider />
						</View>
					}
				/>
				<View style={styles.tracks}>
					{TRACK_IDS.map((trackId) => (
						<TrackButton key={trackId} trackId={trackId} layout="tile" />
					))}
				</View>
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	timer: { flexGrow: 1, justifyContent: "space-evenly", gap: SPACING.md, paddingTop: SPACING.sm },
	volume: { width: "56%" },
	tracks: { flexDirection: "row", gap: SPACING.sm },
});
