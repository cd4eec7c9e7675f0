import { screen } from "@testing-library/react-native";
import { InjectedError } from "@dev/fakes/InjectedError";
import { buildHobby } from "@dev/testing/builders";
import { openTab, pressButton, renderApp } from "@dev/testing/renderApp";

async function pressExport() {
	await openTab("Settings");
	await pressButton(/^Export/);
}

test("a missed session reads missed", async () => {
	const { services } = await renderApp({ now: "2027-03-02T10:00", hobbies: [buildHobby()] });

	await pressExport();

	expect(services.shareCsvFile).toHaveBeenCalledWith(
		"whittle-sessions.csv",
		expect.stringContaining('"Guitar","missed","2027-03-01"'),
	);
});

test("a failure to share is shown", async () => {
	const { services } = await renderApp();
	services.shareCsvFile.mockRejectedValue(new InjectedError());

	await pressExport();

	expect(screen.getByText(/couldn't be exported/)).toBeOnTheScreen();
});

test("a second press during an export is ignored", async () => {
	const { services } = await renderApp();
	services.shareCsvFile.mockReturnValue(new Promise(() => {}));
	await pressExport();

	await pressButton(/^Export/);

	expect(services.shareCsvFile).toHaveBeenCalledTimes(1);
});
