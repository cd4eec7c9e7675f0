import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { TAB_ROLE } from "@/navigation/TabButton";
import { createRuntime } from "@/runtime/createRuntime";
import type { LocalChanges } from "@/store/actions/recordChanges";
import App from "../../App";
import { createTestServices, type TestServices } from "./createTestServices";
import { renderWithTextCheck } from "./renderWithTextCheck";
import { storeAccount } from "./storeAccount";

type Options = LocalChanges & {
	now?: string;
	services?: TestServices;
	isSignedIn?: boolean;
	launchUrl?: string;
};

/** Launches the whole app on stored `records` at the local time `now`, with fake timers. */
export async function renderApp({
	now = "2027-03-01T10:00",
	services = createTestServices(),
	isSignedIn = true,
	launchUrl,
	...records
}: Options = {}) {
	jest.useFakeTimers({ now: new Date(now) });
	if (isSignedIn) {
		await storeAccount(services, records);
	}
	return launchApp(services, launchUrl);
}

async function launchApp(services: TestServices, launchUrl?: string) {
	const runtime = createRuntime(services);
	if (launchUrl) {
		services.openUrl(launchUrl);
	}
	// The check walks the whole tree after each update, which would distort a benchmark.
	const isBenchmark = expect.getState().testPath.includes(".benchmark.");
	const renderElement = isBenchmark ? render : renderWithTextCheck;
	renderElement(<App runtime={runtime} />);
	await advanceTime(0);

	/** Kills the app, keeps only what it stored, and launches it again at `now`. */
	function restartApp(now: string | number = Date.now()) {
		screen.unmount();
		jest.useFakeTimers({ now: new Date(now) });
		return launchApp(createTestServices(services));
	}

	return { runtime, services, store: runtime.account.getState().userRuntime?.store, restartApp };
}

export async function advanceTime(durationMs: number) {
	await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(role: string, name: string | RegExp) {
	fireEvent.press(screen.getByRole(role, { name }));
	await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
	return pressControl("button", name);
}

export function openTab(name: string) {
	return pressControl(TAB_ROLE, name);
}

export async function typeText(label: string, text: string) {
	fireEvent.changeText(screen.getByLabelText(label), text);
	await advanceTime(0);
}
