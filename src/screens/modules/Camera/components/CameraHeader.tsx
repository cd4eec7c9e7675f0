import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import DarkScreenHeader from "@/components/DarkScreenHeader";
import IconButton from "@/components/IconButton";
import Touchable from "@/components/Touchable";
import { formatDuration } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import type { CameraPartProps } from "./cameraPartProps";

const NEXT_SELF_TIMER_SEC = { 0: 3, 3: 10, 10: 0 } as const;

type Props = CameraPartProps & { hobbyName: string; onChangeTarget?: () => void };

export default function CameraHeader({
	settings,
	shutter,
	hobbyName,
	onChange,
	onChangeTarget,
}: Props): ReactNode {
	const { selfTimerSec, hasGrid } = settings;
	const delay = selfTimerSec === 0 ? getText("camera.selfTimerOff") : formatDuration(selfTimerSec);
	const title = (
		<AppText variant="bodyStrong" numberOfLines={1} isCompact>
			{hobbyName}
		</AppText>
	);

	return (
		<DarkScreenHeader>
			{onChangeTarget ? (
				<Touchable
					aria-label={getText("camera.changeTarget", { name: hobbyName })}
					disabled={shutter.isBusy}
					onPress={onChangeTarget}
					style={styles.title}
				>
					{title}
					<AppText variant="caption" color="primary" numberOfLines={1} isCompact>
						{getText("camera.change")}
					</AppText>
				</Touchable>
			) : (
				<View style={styles.title}>{title}</View>
			)}
			<Button
				variant={selfTimerSec === 0 ? "tonal" : "accent"}
				isCompact
				icon="timer-outline"
				label={delay}
				aria-label={getText("camera.selfTimer", { delay })}
				isDisabled={shutter.isBusy}
				onPress={() => onChange({ selfTimerSec: NEXT_SELF_TIMER_SEC[selfTimerSec] })}
				style={styles.selfTimer}
			/>
			<IconButton
				role="switch"
				aria-checked={hasGrid}
				variant={hasGrid ? "accent" : "tonal"}
				icon={hasGrid ? "grid" : "grid-outline"}
				label={getText("camera.grid")}
				onPress={() => onChange({ hasGrid: !hasGrid })}
			/>
		</DarkScreenHeader>
	);
}

const styles = StyleSheet.create({
	title: {
		flex: 1,
		justifyContent: "center",
		minHeight: TOUCH_TARGET_SIZE,
		paddingLeft: SPACING.xs,
	},
	selfTimer: { borderRadius: RADIUS.full },
});
