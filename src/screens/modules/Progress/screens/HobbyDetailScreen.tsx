import { useFocusEffect } from "@react-navigation/native";
import { type ReactNode, useCallback } from "react";
import Button from "@/components/Button";
import NavigationHeader from "@/components/NavigationHeader";
import Screen from "@/components/Screen";
import { useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import type { ScreenProps } from "@/types/navigation";
import HobbyDetailContent from "../components/detail/HobbyDetailContent";

export default function HobbyDetailScreen({
	navigation,
	route,
}: ScreenProps<"HobbyDetail">): ReactNode {
	const { hobbyId, month } = route.params;
	const hobby = useUserState((state) => selectHobby(state, hobbyId));
	const isDeleted = hobby === undefined;

	useFocusEffect(
		useCallback(() => {
			if (isDeleted) {
				navigation.goBack();
			}
		}, [isDeleted, navigation]),
	);

	if (isDeleted) {
		return null;
	}
	return (
		<Screen isEdgeToEdge>
			<NavigationHeader
				title={hobby.name}
				trailing={
					<Button
						variant="plain"
						isCompact
						label={getText("progress.edit")}
						onPress={() => navigation.navigate("HobbyEditor", { hobbyId })}
					/>
				}
			/>
			<HobbyDetailContent hobby={hobby} initialMonth={month} />
		</Screen>
	);
}
