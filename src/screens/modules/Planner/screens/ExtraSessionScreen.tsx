import { type ReactNode, useState } from "react";
import Button from "@/components/Button";
import HobbyChips from "@/components/HobbyChips";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import PastDateRow from "@/components/PastDateRow";
import Sheet from "@/components/sheet/Sheet";
import { useRuntime } from "@/hooks/useRuntime";
import { useToday, useUserState, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { completeSession } from "@/store/actions/completionActions";
import { addUnscheduledSession, deleteSession } from "@/store/actions/sessionActions";
import { startStopwatch } from "@/store/actions/timerActions";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import type { ScreenProps } from "@/types/navigation";

export default function ExtraSessionScreen({
	navigation,
	route,
}: ScreenProps<"ExtraSession">): ReactNode {
	const { services, toasts } = useRuntime();
	const store = useUserStore();
	const today = useToday();
	const hobbies = useUserState(selectHobbies);
	const [hobbyId, setHobbyId] = useState<string>();
	const [date, setDate] = useState(route.params.initialDate);
	const hobby = hobbies.find(({ id }) => id === hobbyId) ?? hobbies[0];
	if (!hobby) {
		return <Sheet title={getText("plan.extraSession")} caption={getText("home.emptyMessage")} />;
	}

	// Each handler closes this sheet, so the focus check keeps a double tap from adding two sessions.
	const handleStartPress = (): void => {
		if (!navigation.isFocused()) {
			return;
		}
		const sessionId = addUnscheduledSession(store, hobby.id, date);
		startStopwatch(store, sessionId);
		navigation.replace("Record", { sessionId });
	};

	const handleLogPress = (): void => {
		if (!navigation.isFocused()) {
			return;
		}
		navigation.goBack();
		const sessionId = addUnscheduledSession(store, hobby.id, date);
		completeSession(store, sessionId);
		services.playHaptic();
		toasts.showToast({
			message: getText("extraSession.logged", { name: hobby.name }),
			action: { label: getText("common.undo"), onPress: () => deleteSession(store, sessionId) },
		});
	};

	return (
		<Sheet
			title={getText("plan.extraSession")}
			caption={getText("extraSession.subtitle")}
			footer={
				<Button icon="checkmark" label={getText("extraSession.log")} onPress={handleLogPress} />
			}
		>
			<HobbyChips hobbies={hobbies} selectedHobbyId={hobby.id} onSelect={setHobbyId} />
			<ListCard>
				<PastDateRow label={getText("extraSession.day")} date={date} onChange={setDate} />
				{date === today && (
					<ListRow
						icon="stopwatch-outline"
						title={getText("extraSession.startTiming")}
						hasChevron
						onPress={handleStartPress}
					/>
				)}
			</ListCard>
		</Sheet>
	);
}
