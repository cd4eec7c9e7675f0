import { useNavigation } from "@react-navigation/native";
import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import HobbyRow from "@/components/HobbyRow";
import ListCard from "@/components/ListCard";
import SectionTitle from "@/components/SectionTitle";
import { getText } from "@/i18n/getText";
import { useHobbyActions } from "../../hooks/useHobbyActions";

type Props = { hobbies: readonly Hobby[] };

export default function PausedHobbies({ hobbies }: Props): ReactNode {
	const navigation = useNavigation();
	const { togglePaused } = useHobbyActions();
	if (hobbies.length === 0) {
		return null;
	}
	return (
		<>
			<SectionTitle title={getText("plan.paused")} />
			<ListCard>
				{hobbies.map((hobby) => (
					<HobbyRow
						key={hobby.id}
						hobby={hobby}
						onPress={() => navigation.navigate("HobbyEditor", { hobbyId: hobby.id })}
						trailing={
							<Button
								variant="plain"
								isCompact
								label={getText("plan.resume")}
								aria-label={getText("plan.resumeHobby", { name: hobby.name })}
								onPress={() => togglePaused(hobby)}
							/>
						}
					/>
				))}
			</ListCard>
		</>
	);
}
