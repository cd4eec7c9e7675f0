import { buildHobby } from "./builders";
import { openTab, pressButton, pressControl, renderApp } from "./renderApp";

type Options = Parameters<typeof renderApp>[0];

export async function openNewHobbyEditor(options?: Options) {
	const app = await renderApp(options);
	await pressButton("Add a hobby");
	return app;
}

export async function openGuitarEditor(options?: Options) {
	const app = await renderApp({ hobbies: [buildHobby()], ...options });
	await openTab("Plan");
	await pressButton(/^Edit Guitar/);
	return app;
}

export async function markUnavailable(...weekdayNames: string[]) {
	await pressButton(/^Days I'm not free/);
	for (const weekdayName of weekdayNames) {
		await pressControl("checkbox", `Not free on ${weekdayName}`);
	}
}
