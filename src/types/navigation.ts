import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { CalendarMonth } from "@/domain/calendar/calendarDate";

export type TabParams = {
	Home: undefined;
	Plan: undefined;
	Progress: undefined;
	Focus: undefined;
	Settings: undefined;
};

export type StackParams = {
	SignIn: undefined;
	SignUp: undefined;
	ForgotPassword: { email: string } | undefined;
	SetNewPassword: { token: string };
	FirstDownload: undefined;
	Backup: undefined;
	DeleteAccount: undefined;
	Tabs: NavigatorScreenParams<TabParams> | undefined;
	HobbyEditor: { hobbyId: string } | undefined;
	Record: { sessionId: string; isLengthRequired?: boolean };
	/** A new `linkId` remounts a camera that is still open, so that it chooses its session again. */
	Camera: { sessionId?: string; linkId?: string };
	VoiceMemo: { sessionId: string };
	MediaViewer: { mediaId: string; sessionId: string; hobbyId?: string };
	HobbyDetail: { hobbyId: string; month?: CalendarMonth };
	HobbyJournal: { hobbyId: string };
	WeekChart: { hobbyId?: string; date?: CalendarDate };
	MonthHobbies: { hobbyIds: string[]; month: CalendarMonth };
	DaySessions: { date: CalendarDate; sessionIds: string[] };
	PlanDay: { hobbyId: string; date: CalendarDate };
	MoveSession: { sessionId: string; date: CalendarDate };
	ExtraSession: { initialDate: CalendarDate };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

// React Navigation reads the type of useNavigation from this global interface.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */
declare global {
	namespace ReactNavigation {
		interface RootParamList extends StackParams {}
	}
}
