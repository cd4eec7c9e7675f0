import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { AccountParams, PasswordResetParams, SignedOutParams } from "./routes/account";
import type { PlannerParams } from "./routes/planner";
import type { ProgressParams } from "./routes/progress";
import type { RecordParams } from "./routes/record";

export type TabParams = {
	Home: undefined;
	Plan: undefined;
	Progress: undefined;
	Focus: undefined;
	Settings: undefined;
};

export type SignedInParams = AccountParams &
	PlannerParams &
	ProgressParams &
	RecordParams & { Tabs: NavigatorScreenParams<TabParams> | undefined };

export type ScreenProps<Name extends keyof SignedInParams> = NativeStackScreenProps<
	SignedInParams,
	Name
>;
export type SignedOutScreenProps<Name extends keyof SignedOutParams> = NativeStackScreenProps<
	SignedOutParams,
	Name
>;
export type PasswordResetScreenProps<Name extends keyof PasswordResetParams> =
	NativeStackScreenProps<PasswordResetParams, Name>;

// React Navigation reads the type of useNavigation from this global interface.
/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type */
declare global {
	namespace ReactNavigation {
		interface RootParamList extends SignedInParams {}
	}
}
