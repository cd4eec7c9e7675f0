import type { Weekday } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import HatchPattern from "@/components/HatchPattern";
import HobbyIcon from "@/components/HobbyIcon";
import { formatWeekday } from "@/i18n/formatDate";
import { formatList } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import { getTintColor } from "@/theme/colors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { SPACING } from "@/theme/metrics";

const MAX_BLOCK_COUNT = 5;
const BLOCK_HEIGHT = 28;

type Props = {
	weekday: Weekday;
	hobbies: readonly Hobby[];
	editedHobbyId: string;
	isUnavailable: boolean;
};

export default function PreviewDay({
	weekday,
	hobbies,
	editedHobbyId,
	isUnavailable,
}: Props): ReactNode {
	const styles = useStyles();
	const emptyLabel = getText(isUnavailable ? "plan.availability.unavailable" : "home.restDay");
	const label = hobbies.length > 0 ? formatList(hobbies.map(({ name }) => name)) : emptyLabel;
	const hiddenCount = hobbies.length - MAX_BLOCK_COUNT;
	return (
		<View
			accessible
			aria-label={`${formatWeekday(weekday, "weekday")}: ${label}`}
			style={styles.column}
		>
			<View style={styles.blocks}>
				{isUnavailable && <HatchPattern style={styles.hatch} />}
				{hiddenCount > 0 && (
					<AppText variant="small" color="textMuted" isCentered isCompact>
						+{hiddenCount}
					</AppText>
				)}
				{hobbies.slice(0, MAX_BLOCK_COUNT).map(({ id, color, icon }) => (
					<View
						key={id}
						style={[
							styles.block,
							{ borderColor: color, backgroundColor: getTintColor(color) },
							id === editedHobbyId && styles.editedBlock,
						]}
					>
						<HobbyIcon icon={icon} size={16} color={color} />
					</View>
				))}
				{hobbies.length === 0 && !isUnavailable && (
					<View style={[styles.block, styles.emptyBlock]} />
				)}
			</View>
			<AppText variant="caption" color="textMuted" isCentered isCompact>
				{formatWeekday(weekday, "weekdayInitial")}
			</AppText>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	column: { flex: 1, gap: SPACING.xs, paddingHorizontal: 3 },
	blocks: { flexGrow: 1, justifyContent: "flex-end", gap: SPACING.xs, minHeight: BLOCK_HEIGHT },
	hatch: { flexGrow: 1, minHeight: BLOCK_HEIGHT / 2, borderRadius: SPACING.sm },
	block: {
		alignItems: "center",
		justifyContent: "center",
		height: BLOCK_HEIGHT,
		borderRadius: SPACING.sm,
	},
	editedBlock: { borderWidth: 2 },
	emptyBlock: { backgroundColor: colors.background },
}));
