import type { ReactNode } from "react";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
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

	if (!hobby) {
		return (
			<Screen>
				<NavigationHeader />
				<EmptyState
					icon="trash-outline"
					title={getText("progress.hobbyMissingTitle")}
					message={getText("progress.hobbyMissingMessage")}
				/>
			</Screen>
		);
	}
	return (
		<Screen>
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
