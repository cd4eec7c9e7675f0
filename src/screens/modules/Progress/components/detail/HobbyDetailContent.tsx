import { useNavigation } from "@react-navigation/native";
import type { Hobby } from "@whittle/contract/records";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import ScrollContent from "@/components/ScrollContent";
import SectionTitle from "@/components/SectionTitle";
import { type CalendarMonth, getMonth } from "@/domain/calendar/calendarDate";
import { useToday } from "@/hooks/useUserStore";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import ComparePreview from "./ComparePreview";
import GalleryPreview from "./GalleryPreview";
import HobbyMetrics from "./HobbyMetrics";
import LinkedSectionTitle from "./LinkedSectionTitle";
import MonthCalendar from "./MonthCalendar";
import MonthlyChart from "./MonthlyChart";
import MonthSessionList from "./MonthSessionList";

/** Of the window's height. A shorter section would shift the pager's arrows when its list shrinks. */
const MIN_MONTH_SECTION_RATIO = 0.88;

type Props = {
	hobby: Hobby;
	/** If set, the content starts scrolled to the calendar of this month. */
	initialMonth: CalendarMonth | undefined;
};

export default function HobbyDetailContent({ hobby, initialMonth }: Props): ReactNode {
	const navigation = useNavigation();
	const today = useToday();
	const [month, setMonth] = useState(initialMonth ?? getMonth(today));
	const monthSectionHeight = useWindowDimensions().height * MIN_MONTH_SECTION_RATIO;
	const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
	const calendarOffsetRef = useRef<number>(undefined);

	function handleCalendarLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		const isFirstLayout = calendarOffsetRef.current === undefined;
		calendarOffsetRef.current = layout.y - SPACING.sm;
		if (isFirstLayout && initialMonth !== undefined) {
			scrollRef.current?.scrollTo({ y: calendarOffsetRef.current, animated: false });
		}
	}

	const handleBarPress = useCallback((barMonth: CalendarMonth) => {
		setMonth(barMonth);
		scrollRef.current?.scrollTo({ y: calendarOffsetRef.current });
	}, []);

	return (
		<ScrollContent ref={scrollRef}>
			<HobbyMetrics hobbyId={hobby.id} />
			<MonthlyChart hobby={hobby} onMonthPress={handleBarPress} />
			<LinkedSectionTitle
				title={getText("progress.thenAndNow")}
				linkLabel={getText("journal.title")}
				onLinkPress={() => navigation.navigate("Journal", { hobbyId: hobby.id })}
			/>
			<ComparePreview hobbyId={hobby.id} />
			<View
				onLayout={handleCalendarLayout}
				style={[styles.monthSection, { minHeight: monthSectionHeight }]}
			>
				<MonthCalendar hobby={hobby} month={month} onMonthChange={setMonth} />
				<SectionTitle title={getText("progress.sessions", { month: formatDate(month, "month") })} />
				<MonthSessionList hobbyId={hobby.id} month={month} />
				<GalleryPreview hobbyId={hobby.id} />
			</View>
		</ScrollContent>
	);
}

const styles = StyleSheet.create({
	monthSection: { gap: SPACING.sm },
});
