import type { ReactNode } from "react";
import { useStore } from "zustand";
import Card from "@/components/Card";
import Screen from "@/components/Screen";
import ScreenTitle from "@/components/ScreenTitle";
import ScrollContent from "@/components/ScrollContent";
import SectionTitle from "@/components/SectionTitle";
import SegmentedControl from "@/components/SegmentedControl";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import { APPEARANCES } from "@/settings/preferenceStore";
import AccountSection from "../components/AccountSection";
import NotificationBanner from "../components/NotificationBanner";
import PracticeSettings from "../components/PracticeSettings";

export default function SettingsScreen(): ReactNode {
	const { preferences } = useRuntime();
	const { appearance } = useStore(preferences);

	return (
		<Screen>
			<ScreenTitle title={getText("tabs.Settings")} />
			<ScrollContent>
				<NotificationBanner />
				<PracticeSettings />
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
			</ScrollContent>
		</Screen>
	);
}
