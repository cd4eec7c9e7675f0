import { screen } from "@testing-library/react-native";
import { uniq } from "lodash";

/** Returns the names of the components that received new props during `performAction`. */
export async function listRerenderedComponents(performAction: () => Promise<void>) {
	const listInstances = () => screen.UNSAFE_root.findAll(() => true);
	const previousProps = new Set(listInstances().map(({ props }) => props));
	await performAction();
	const changedInstances = listInstances().filter(({ props }) => !previousProps.has(props));
	return uniq(changedInstances.map(({ type }) => type.displayName ?? type.name ?? type));
}
