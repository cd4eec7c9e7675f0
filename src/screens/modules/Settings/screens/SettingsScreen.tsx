import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import ListCard from "@/components/ListCard";
import Screen from "@/components/Screen";
import ScreenTitle from "@/components/ScreenTitle";
import ScrollContent from "@/components/ScrollContent";
import SectionTitle from "@/components/SectionTitle";
import SegmentedControl from "@/components/SegmentedControl";
import SwitchRow from "@/components/SwitchRow";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import { APPEARANCES } from "@/settings/preferenceStore";
import { SPACING } from "@/theme/metrics";
import AccountSection from "../components/AccountSection";
import NotificationBanner from "../components/NotificationBanner";
import ReminderSettings from "../components/ReminderSettings";

export default function SettingsScreen(): ReactNode {
	const { services, preferences } = useRuntime();
	const { appearance, shouldStopSound } = useStore(preferences);

	return (
		<Screen>
			<ScreenTitle title={getText("tabs.Settings")} />
			<ScrollContent>
				<NotificationBanner />
				<ReminderSettings />
				<ListCard>
					<SwitchRow
						icon="musical-notes-outline"
						title={getText("sounds.stopSetting")}
						caption={getText("sounds.stopSettingCaption")}
						value={shouldStopSound}
						onChange={(isOn) => preferences.setState({ shouldStopSound: isOn })}
					/>
				</ListCard>
				<SectionTitle title={getText("settings.appearance")} />
				<Card>
					<SegmentedControl
						label={getText("settings.appearance")}
						options={APPEARANCES}
						value={appearance}
						getOptionLabel={(option) => getText(`settings.appearances.${option}`)}
						onChange={(value) => preferences.setState({ appearance: value })}
					/>
				</Card>
				<AccountSection />
				<AppText selectable variant="caption" color="textMuted" isCentered style={styles.version}>
					{getText("settings.version", { version: services.lifecycle.getAppVersion() })}
				</AppText>
			</ScrollContent>
		</Screen>
	);
}

const styles = StyleSheet.create({
	version: { paddingTop: SPACING.sm },
});
