import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useRuntime } from "@/hooks/useRuntime";
import ForgotPasswordScreen from "@/screens/modules/Auth/screens/ForgotPasswordScreen";
import SetNewPasswordScreen from "@/screens/modules/Auth/screens/SetNewPasswordScreen";
import SignInScreen from "@/screens/modules/Auth/screens/SignInScreen";
import SignUpScreen from "@/screens/modules/Auth/screens/SignUpScreen";
import WelcomeScreen from "@/screens/modules/Auth/screens/WelcomeScreen";
import type { SignedOutParams } from "@/types/routes/account";
import LinkedContainer from "./LinkedContainer";

const Stack = createNativeStackNavigator<SignedOutParams>();

export default function AuthStack(): ReactNode {
	const hasHadAccount = useStore(useRuntime().account, (state) => state.hasHadAccount);

	return (
		<LinkedContainer hasUserScreens={false}>
			<Stack.Navigator
				initialRouteName={hasHadAccount ? "SignIn" : "Welcome"}
				screenOptions={{ headerShown: false }}
			>
				<Stack.Screen name="Welcome" component={WelcomeScreen} />
				<Stack.Screen name="SignIn" component={SignInScreen} />
				<Stack.Group screenOptions={{ presentation: "modal" }}>
					<Stack.Screen name="SignUp" component={SignUpScreen} />
					<Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
					<Stack.Screen name="SetNewPassword" component={SetNewPasswordScreen} />
				</Stack.Group>
			</Stack.Navigator>
		</LinkedContainer>
	);
}
