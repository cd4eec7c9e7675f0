import type { ReactNode } from "react";
import ButtonRow from "@/components/ButtonRow";
import type { IconName } from "@/components/Icon";
import { getText } from "@/i18n/getText";
import type { HobbyEntry } from "@/store/selectors/entrySelectors";
import { type SessionActionName, useSessionActions } from "../hooks/useSessionActions";

const ICONS: Record<SessionActionName, IconName> = {
	open: "create-outline",
	start: "play",
	pause: "pause",
	takePhoto: "camera-outline",
	complete: "checkmark",
	reopen: "arrow-undo-outline",
	move: "arrow-redo-outline",
	skip: "remove-circle-outline",
	unskip: "arrow-undo-outline",
	remove: "trash-outline",
};

type Props = {
	entry: HobbyEntry;
	actionNames: readonly SessionActionName[];
	onBeforeAction?: () => void;
};

export default function SessionButtons({ entry, actionNames, onBeforeAction }: Props): ReactNode {
	const actions = useSessionActions(entry);

	function getLabel(name: SessionActionName): string {
		const isLateCompletion = name === "complete" && entry.state === "missed";
		return getText(`sessionActions.${isLateCompletion ? "completeMissed" : name}`);
	}

	function handlePress(name: SessionActionName): void {
		onBeforeAction?.();
		actions[name]();
	}

	return (
		<ButtonRow
			buttons={actionNames.map((name) => ({
				icon: ICONS[name],
				label: getLabel(name),
				onPress: () => handlePress(name),
			}))}
		/>
	);
}
