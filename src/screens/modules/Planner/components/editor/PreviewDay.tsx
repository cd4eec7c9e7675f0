import type { Weekday } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import HobbyIcon from "@/components/HobbyIcon";
import { formatWeekday } from "@/i18n/formatDate";
import { formatList } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import { FIXED_COLORS, getTintColor } from "@/theme/colors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { SPACING } from "@/theme/metrics";

const MAX_BLOCK_COUNT = 5;

type Props = { weekday: Weekday; hobbies: readonly Hobby[]; editedHobbyId: string };

export default function PreviewDay({ weekday, hobbies, editedHobbyId }: Props): ReactNode {
	const styles = useStyles();
	const names = formatList(hobbies.map(({ name }) => name)) || getText("home.restDay");
	const hiddenCount = hobbies.length - MAX_BLOCK_COUNT;
	return (
		<View
			accessible
			aria-label={`${formatWeekday(weekday, "weekday")}: ${names}`}
			style={styles.column}
		>
			{hobbies.slice(0, MAX_BLOCK_COUNT).map(({ id, color, icon }) => (
				<View
					key={id}
					style={[
						styles.block,
						{ backgroundColor: id === editedHobbyId ? color : getTintColor(color) },
					]}
				>
					<HobbyIcon
						icon={icon}
						size={16}
						color={id === editedHobbyId ? FIXED_COLORS.white : color}
					/>
				</View>
			))}
			{hobbies.length === 0 && <View style={[styles.block, styles.emptyBlock]} />}
			{hiddenCount > 0 && (
				<AppText variant="small" color="textMuted" isCentered isCompact>
					+{hiddenCount}
				</AppText>
			)}
			<AppText variant="caption" color="textMuted" isCentered isCompact>
				{formatWeekday(weekday, "weekdayInitial")}
			</AppText>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	column: { flex: 1, gap: SPACING.xs, paddingHorizontal: 3 },
	block: { alignItems: "center", justifyContent: "center", height: 28, borderRadius: SPACING.sm },
	emptyBlock: { backgroundColor: colors.background },
}));
