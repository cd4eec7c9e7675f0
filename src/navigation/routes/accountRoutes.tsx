import ForgotPasswordScreen from "@/screens/modules/Auth/screens/ForgotPasswordScreen";
import SetNewPasswordScreen from "@/screens/modules/Auth/screens/SetNewPasswordScreen";
import BackupScreen from "@/screens/modules/Settings/screens/BackupScreen";
import ChangePasswordScreen from "@/screens/modules/Settings/screens/ChangePasswordScreen";
import DeleteAccountScreen from "@/screens/modules/Settings/screens/DeleteAccountScreen";
import { MODAL_OPTIONS, SHEET_OPTIONS, Stack } from "./signedInStack";

export const ACCOUNT_ROUTES = (
	<>
		<Stack.Screen name="Backup" component={BackupScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="ChangePassword" component={ChangePasswordScreen} options={MODAL_OPTIONS} />
		<Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} options={MODAL_OPTIONS} />
		<Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} options={MODAL_OPTIONS} />
		<Stack.Screen name="SetNewPassword" component={SetNewPasswordScreen} options={MODAL_OPTIONS} />
	</>
);
