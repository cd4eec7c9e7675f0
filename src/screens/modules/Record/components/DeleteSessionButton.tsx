import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import DeleteButton from "@/components/DeleteButton";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { deleteSession } from "@/store/actions/sessionActions";

type Props = { sessionId: string };

export default function DeleteSessionButton({ sessionId }: Props): ReactNode {
	const navigation = useNavigation();
	const store = useUserStore();

	function handleConfirm(): void {
		navigation.goBack();
		deleteSession(store, sessionId);
	}

	return (
		<DeleteButton
			label={getText("record.delete")}
			title={getText("record.deleteTitle")}
			message={getText("record.deleteMessage")}
			onConfirm={handleConfirm}
		/>
	);
}
