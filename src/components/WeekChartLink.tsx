import { useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import Touchable from "./Touchable";

type Props = {
	/** Defaults to all hobbies. */
	hobbyId?: string;
	/** Any date of the week to open. Defaults to today. */
	date?: CalendarDate;
	hitSlop?: number;
	style?: StyleProp<ViewStyle>;
	children: ReactNode;
};

/** Wraps a displayed duration, and opens the Week chart for it. */
export default function WeekChartLink({
	hobbyId,
	date,
	hitSlop = SPACING.sm,
	style,
	children,
}: Props): ReactNode {
	const navigation = useNavigation();
	return (
		<Touchable
			role="link"
			accessibilityHint={getText("chart.openHint")}
			hitSlop={hitSlop}
			onPress={() => navigation.navigate("WeekChart", { hobbyId, date })}
			style={style}
		>
			{children}
		</Touchable>
	);
}
