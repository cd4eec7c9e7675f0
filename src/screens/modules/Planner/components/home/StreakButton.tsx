import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import { getText } from "@/i18n/getText";

type Props = { streakDays: number };

export default function StreakButton({ streakDays }: Props): ReactNode {
	const navigation = useNavigation();
	return (
		<Button
			variant="accent"
			isCompact
			icon="flame"
			label={String(streakDays)}
			aria-label={getText("progress.streakValue", { count: streakDays })}
			onPress={() => navigation.navigate("Tabs", { screen: "Progress" })}
		/>
	);
}
