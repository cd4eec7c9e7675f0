import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ThemeContext, THEMES } from "@/theme/ThemeContext";
import Screen from "./Screen";

type Props = { children: ReactNode };

/** A screen for photos and video, which is black in both color schemes. */
export default function DarkScreen({ children }: Props): ReactNode {
	return (
		<ThemeContext value={THEMES.dark}>
			<StatusBar style="light" />
			<Screen isBlack hasTopNotices>
				{children}
			</Screen>
		</ThemeContext>
	);
}
