import { useNavigation, usePreventRemove } from "@react-navigation/native";

/** While `isBusy`, delays any removal of the screen until `finishWork` has resolved. */
export function useFinishBeforeLeaving(isBusy: boolean, finishWork: () => Promise<void>): void {
	const navigation = useNavigation();
	usePreventRemove(isBusy, async ({ data }) => {
		await finishWork();
		if (navigation.isFocused()) {
			navigation.dispatch(data.action);
		}
	});
}
