import { useNavigation } from "@react-navigation/native";

/** Returns a function that closes the screen. It returns false, and does nothing, on a repeat. */
export function useCloseScreen(): () => boolean {
	const navigation = useNavigation();
	return () => {
		const isOpen = navigation.isFocused();
		if (isOpen) {
			navigation.goBack();
		}
		return isOpen;
	};
}
