import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import { useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectCurrentStreakDays } from "@/store/selectors/streakSelectors";

export default function StreakButton(): ReactNode {
	const navigation = useNavigation();
	const count = useUserState(selectCurrentStreakDays);
	return (
		<Button
			variant={count > 0 ? "accent" : "tonal"}
			isCompact
			icon={count > 0 ? "flame" : "flame-outline"}
			label={String(count)}
			aria-label={getText("progress.streakValue", { count })}
			onPress={() => navigation.navigate("Tabs", { screen: "Progress" })}
		/>
	);
}
