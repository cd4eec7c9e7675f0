import { screen } from "@testing-library/react-native";
import { buildHobby } from "./builders";
import { openTab, renderApp } from "./renderApp";

/** 3 a week, on Monday, Wednesday and Friday. */
export const COUNT_GUITAR = buildHobby({ perWeek: 3, weekdays: [1, 3, 5] });

/** Launches the app on Home, by default with COUNT_GUITAR. */
export function openHome(options = {}) {
	return renderApp({ hobbies: [COUNT_GUITAR], ...options });
}

export async function openPlan(options = {}) {
	const app = await openHome(options);
	await openTab("Plan");
	return app;
}

/** Lists the Guitar sessions that Home or Plan shows, each as "Monday 1 March, Planned". */
export function listSessions() {
	return screen
		.queryAllByLabelText(/^Guitar, \w+ \d+ \w+, [A-Z]/)
		.map((element) => element.props.accessibilityLabel.replace("Guitar, ", ""));
}
