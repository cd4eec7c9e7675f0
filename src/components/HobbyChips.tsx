import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { getText } from "@/i18n/getText";
import Chip from "./Chip";
import HobbyIcon from "./HobbyIcon";
import OptionScroller from "./OptionScroller";

type Props = {
	hobbies: readonly Hobby[];
	selectedHobbyId: string | undefined;
	/** Adds a first chip that selects no single hobby. */
	hasAllOption?: boolean;
	onSelect: (hobbyId: string | undefined) => void;
};

export default function HobbyChips({
	hobbies,
	selectedHobbyId,
	hasAllOption,
	onSelect,
}: Props): ReactNode {
	return (
		<OptionScroller label={getText("hobby.label")}>
			{hasAllOption && (
				<Chip
					label={getText("hobby.all")}
					isSelected={selectedHobbyId === undefined}
					onPress={() => onSelect(undefined)}
				/>
			)}
			{hobbies.map(({ id, name, icon, color }) => (
				<Chip
					key={id}
					label={name}
					leading={<HobbyIcon icon={icon} color={color} size={18} />}
					isSelected={id === selectedHobbyId}
					onPress={() => onSelect(id)}
				/>
			))}
		</OptionScroller>
	);
}
