import { act, screen } from "@testing-library/react-native";
import { advanceTime, openTab, pressButton, pressControl, renderApp } from "@dev/testing/renderApp";

beforeEach(async () => {
	const { runtime } = await renderApp();
	await act(async () => runtime.toasts.showToast({ message: "Guitar saved." }));
});

test("a tap dismisses a toast", async () => {
	await pressControl("status", "Guitar saved.");

	expect(screen.queryByText("Guitar saved.")).not.toBeOnTheScreen();
});

test("opening a screen dismisses a toast", async () => {
	await pressButton("Add a hobby");

	expect(screen.queryByText("Guitar saved.")).not.toBeOnTheScreen();
});

test("a toast stays when the tab changes", async () => {
	await openTab("Plan");

	expect(screen.getByText("Guitar saved.")).toBeOnTheScreen();
});

test("a toast stays for 6 s", async () => {
	await advanceTime(5999);
	expect(screen.getByText("Guitar saved.")).toBeOnTheScreen();

	await advanceTime(1);

	expect(screen.queryByText("Guitar saved.")).not.toBeOnTheScreen();
});
