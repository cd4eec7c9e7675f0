import type { Hobby } from "@whittle/contract/records";
import { type ReactNode, useCallback, useEffect, useRef } from "react";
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
	const chipOffsets = useRef(new Map<string, number>());
	const pressedHobbyId = useRef<string>(undefined);

	// A chip that the user has pressed is already in view, and must not move under the finger.
	const scrollToSelectedChip = useCallback(() => {
		if (selectedHobbyId !== undefined && selectedHobbyId !== pressedHobbyId.current) {
			const offset = chipOffsets.current.get(selectedHobbyId) ?? 0;
			scrollRef.current?.scrollTo({
				x: Math.max(0, offset - SELECTED_CHIP_INSET),
				animated: false,
			});
		}
	}, [selectedHobbyId]);

	useEffect(scrollToSelectedChip, [scrollToSelectedChip]);

	function handleChipLayout(hobbyId: string, { nativeEvent }: LayoutChangeEvent): void {
		chipOffsets.current.set(hobbyId, nativeEvent.layout.x);
		if (hobbyId === selectedHobbyId) {
			scrollToSelectedChip();
		}
	}

	function handleChipPress(hobbyId: string | undefined): void {
		pressedHobbyId.current = hobbyId;
		onSelect(hobbyId);
	}

	return (
		<OptionScroller ref={scrollRef} label={getText("hobby.label")}>
			{hasAllOption && (
				<Chip
					label={getText("hobby.all")}
					isSelected={selectedHobbyId === undefined}
					onPress={() => handleChipPress(undefined)}
				/>
			)}
			{hobbies.map(({ id, name, icon, color }) => (
				<Chip
					key={id}
					label={name}
					leading={<HobbyIcon icon={icon} color={color} size={18} />}
					isSelected={id === selectedHobbyId}
					onLayout={(event) => handleChipLayout(id, event)}
					onPress={() => handleChipPress(id)}
				/>
			))}
		</OptionScroller>
	);
}
