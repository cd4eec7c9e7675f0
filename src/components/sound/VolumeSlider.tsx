import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import IconSlider from "../IconSlider";

type Props = { isCompact?: boolean };

export default function VolumeSlider({ isCompact }: Props): ReactNode {
	const { preferences } = useRuntime();
	return (
		<IconSlider
			label={getText("sounds.volume")}
			value={useStore(preferences).volume}
			minimumIcon="volume-low"
			maximumIcon={isCompact ? undefined : "volume-high"}
			onChange={(volume) => preferences.setState({ volume })}
		/>
	);
}
