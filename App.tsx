import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import DoubleTapGuard from "@/components/press/DoubleTapGuard";
import RecoveryView from "@/components/RecoveryView";
import { RuntimeContext } from "@/hooks/useRuntime";
import AppNavigation from "@/navigation/AppNavigation";
import type { Runtime } from "@/runtime/createRuntime";
import { FONT_ASSETS } from "@/theme/fontAssets";
import { ThemeContext, THEMES } from "@/theme/ThemeContext";

type Props = { runtime: Runtime };

export default function App({ runtime }: Props): ReactNode {
	const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
	const appearance = useStore(runtime.preferences, (preferences) => preferences.appearance);
	const theme = THEMES[appearance === "system" ? systemScheme : appearance];
	const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
	const isAccountLoading = useStore(runtime.account, ({ status }) => status === "loading");
	const isReady = (hasLoadedFonts || fontError !== null) && !isAccountLoading;

	useEffect(() => {
		if (isReady) {
			hideSplashScreen();
		}
	}, [isReady]);

	useEffect(() => {
		if (fontError) {
			runtime.services.reportError(fontError);
		}
	}, [fontError, runtime]);

	return (
		<GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
			<SafeAreaProvider>
				<KeyboardProvider>
					<RuntimeContext value={runtime}>
						<ThemeContext value={theme}>
							<StatusBar style={theme.scheme === "dark" ? "light" : "dark"} />
							<ErrorBoundary
								onError={(error) => runtime.services.reportError(error)}
								fallbackRender={({ resetErrorBoundary }) => (
									<RecoveryView failure="render" onRetry={resetErrorBoundary} />
								)}
							>
								<DoubleTapGuard>{isReady && <AppNavigation />}</DoubleTapGuard>
							</ErrorBoundary>
						</ThemeContext>
					</RuntimeContext>
				</KeyboardProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
