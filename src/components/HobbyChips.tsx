import type { Hobby } from "@whittle/contract/records";
import { type ReactNode, useRef, useState } from "react";
import type { LayoutChangeEvent, ScrollView } from "react-native";
import { getText } from "@/i18n/getText";
import Chip from "./Chip";
import HobbyIcon from "./HobbyIcon";
import OptionScroller from "./OptionScroller";

/** Leaves part of the previous chip visible, which shows that the row scrolls. */
const SELECTED_CHIP_INSET = 64;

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
	const scrollRef = useRef<ScrollView>(null);
	// A chip that the user selects later is already in view, and must not move under the finger.
	const [initialHobbyId] = useState(selectedHobbyId);

	function scrollToChip({ nativeEvent }: LayoutChangeEvent): void {
		const x = Math.max(0, nativeEvent.layout.x - SELECTED_CHIP_INSET);
		scrollRef.current?.scrollTo({ x, animated: false });
	}

	return (
		<OptionScroller ref={scrollRef} label={getText("hobby.label")}>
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
					onLayout={id === initialHobbyId ? scrollToChip : undefined}
					onPress={() => onSelect(id)}
				/>
			))}
		</OptionScroller>
	);
}
