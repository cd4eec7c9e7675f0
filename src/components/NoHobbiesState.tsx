import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import { getText } from "@/i18n/getText";
import EmptyState from "./EmptyState";

type Props = Omit<ComponentProps<typeof EmptyState>, "action">;

/** An empty state whose button opens the hobby editor. */
export default function NoHobbiesState(props: Props): ReactNode {
	const navigation = useNavigation();
	return (
		<EmptyState
			{...props}
			action={{
				icon: "add",
				label: getText("hobby.add"),
				onPress: () => navigation.navigate("HobbyEditor"),
			}}
		/>
	);
}
