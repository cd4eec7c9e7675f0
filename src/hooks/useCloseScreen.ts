import { useNavigation } from "@react-navigation/native";

/** Returns a function that closes the screen. A repeated call leaves the screen beneath it open. */
export function useCloseScreen(): () => void {
	const navigation = useNavigation();
	return () => {
		if (navigation.isFocused()) {
			navigation.goBack();
		}
	};
}
