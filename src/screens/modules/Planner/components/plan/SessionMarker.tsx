import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import HobbyIcon from "@/components/HobbyIcon";
import Icon from "@/components/Icon";
import { isMissedSession } from "@/domain/records";
import { FIXED_COLORS, getTintColor } from "@/theme/colors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS } from "@/theme/metrics";

const ICON_SIZE = 18;

type Props = { hobby: Hobby; session: Session; today: CalendarDate };

/** Each status has its own glyph, so that none depends on color alone. */
export default function SessionMarker({ hobby, session, today }: Props): ReactNode {
	const styles = useStyles();
	const { color, icon } = hobby;

	if (session.status === "done") {
		return (
			<View style={[styles.marker, { borderColor: color, backgroundColor: color }]}>
				<Icon name="checkmark" size={ICON_SIZE} customColor={FIXED_COLORS.white} />
			</View>
		);
	}
	if (session.status === "skipped") {
		return (
			<View style={[styles.marker, styles.skipped]}>
				<Icon name="remove" size={ICON_SIZE} />
			</View>
		);
	}
	if (isMissedSession(session, today)) {
		return (
			<View style={[styles.marker, styles.missed]}>
				<Icon name="time-outline" size={ICON_SIZE} color="warning" />
			</View>
		);
	}
	return (
		<View style={[styles.marker, { borderColor: color, backgroundColor: getTintColor(color) }]}>
			<HobbyIcon icon={icon} color={color} size={ICON_SIZE} />
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	marker: {
		alignItems: "center",
		justifyContent: "center",
		width: 34,
		height: 34,
		borderWidth: 2,
		borderRadius: RADIUS.full,
	},
	skipped: { borderStyle: "dashed", borderColor: colors.textMuted },
	missed: { borderColor: colors.fill, backgroundColor: colors.fill },
}));
