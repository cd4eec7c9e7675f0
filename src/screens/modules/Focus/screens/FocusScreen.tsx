import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Screen from "@/components/Screen";
import ScreenTitle from "@/components/ScreenTitle";
import ScrollContent from "@/components/ScrollContent";
import SectionTitle from "@/components/SectionTitle";
import SegmentedControl from "@/components/SegmentedControl";
import TrackButton from "@/components/sound/TrackButton";
import VolumeSlider from "@/components/sound/VolumeSlider";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { TRACK_IDS } from "@/services/audio";
import { setFocusMode } from "@/store/actions/focusActions";
import { SPACING } from "@/theme/metrics";
import FocusControls from "../components/FocusControls";
import FocusRing from "../components/FocusRing";

export default function FocusScreen(): ReactNode {
	const store = useUserStore();
	const timer = useUserState(({ focus }) => focus[focus.selectedMode]);

	return (
		<Screen>
			<ScreenTitle title={getText("tabs.Focus")} />
			<ScrollContent>
				<SegmentedControl
					label={getText("tabs.Focus")}
					options={["countdown", "stopwatch"]}
					value={timer.mode}
					getOptionLabel={(mode) => getText(`focus.modes.${mode}`)}
					onChange={(mode) => setFocusMode(store, mode)}
				/>
				<View style={styles.timer}>
					<FocusRing timer={timer} />
					<FocusControls timer={timer} />
				</View>
				<SectionTitle title={getText("sounds.title")} />
				<View style={styles.tracks}>
					{TRACK_IDS.map((trackId) => (
						<TrackButton key={trackId} trackId={trackId} layout="tile" />
					))}
				</View>
				<VolumeSlider />
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	timer: { flexGrow: 1, justifyContent: "space-evenly", gap: SPACING.md, paddingTop: SPACING.sm },
	tracks: { flexDirection: "row", gap: SPACING.sm },
});
