import type { ReactNode } from "react";
import HobbyRow from "@/components/HobbyRow";
import ListCard from "@/components/ListCard";
import Sheet from "@/components/sheet/Sheet";
import { useUserState } from "@/hooks/useUserStore";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import type { ScreenProps } from "@/types/navigation";

export default function MonthHobbiesScreen({
	navigation,
	route,
}: ScreenProps<"MonthHobbies">): ReactNode {
	const { hobbyIds, month } = route.params;
	const hobbies = useUserState(selectHobbies).filter(({ id }) => hobbyIds.includes(id));
	return (
		<Sheet title={getText("progress.chooseHobby")} caption={formatDate(month, "monthAndYear")}>
			<ListCard>
				{hobbies.map((hobby) => (
					<HobbyRow
						key={hobby.id}
						hobby={hobby}
						onPress={() => navigation.replace("HobbyDetail", { hobbyId: hobby.id, month })}
					/>
				))}
			</ListCard>
		</Sheet>
	);
}
