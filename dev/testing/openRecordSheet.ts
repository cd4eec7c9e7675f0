import { act } from "@testing-library/react-native";
import { buildSessionUrl } from "@/domain/links";
import { buildHobby, buildSession } from "./builders";
import { advanceTime, renderApp } from "./renderApp";

export const MONDAY = "2027-03-01";

/** Opens the Record sheet of Guitar's session on `date` in a running app. */
export async function openSheet({ services }, date = MONDAY) {
	act(() => services.openUrl(buildSessionUrl(buildSession(date).id)));
	await advanceTime(0);
}

/** Launches the app with the hobby Guitar and `options`, and opens Monday's Record sheet. */
export async function openMonday(options = {}) {
	const app = await renderApp({ hobbies: [buildHobby()], ...options });
	await openSheet(app);
	return app;
}
