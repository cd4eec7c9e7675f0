import { screen } from "@testing-library/react-native";
import { buildHobby } from "@dev/testing/builders";
import { openGuitarEditor, openNewHobbyEditor } from "@dev/testing/hobbyEditor";
import { pressButton, pressControl, typeText } from "@dev/testing/renderApp";

test("a new hobby's icon follows its name", async () => {
	const { store } = await openNewHobbyEditor();
	await typeText("Name", "Knitting");
	await typeText("Name", "Piano");

	await pressButton("Save");

	expect(store.getState().hobbies).toMatchObject([{ icon: "piano" }]);
});

test("a picked color and icon stay when the name changes", async () => {
	const { store } = await openNewHobbyEditor();
	await pressButton("Colour and icon");
	await pressControl("radio", "Teal");
	await pressControl("radio", "Drum");

	await typeText("Name", "Piano");
	await pressButton("Save");

	expect(store.getState().hobbies).toMatchObject([{ icon: "drum", color: "#1793A8" }]);
});

test("renaming a saved hobby keeps its icon", async () => {
	const { store } = await openGuitarEditor({ hobbies: [buildHobby({ icon: "violin" })] });
	await typeText("Name", "Piano");

	await pressButton("Save");

	expect(store.getState().hobbies).toMatchObject([{ name: "Piano", icon: "violin" }]);
});

test("saving keeps an icon that only a newer release has", async () => {
	const { store } = await openGuitarEditor({ hobbies: [buildHobby({ icon: "theremin" })] });
	await typeText("Name", "Theremin");

	await pressButton("Save");

	expect(store.getState().hobbies).toMatchObject([{ name: "Theremin", icon: "theremin" }]);
});

test.each([
	["   ", "Give your hobby a name."],
	["x".repeat(41), "Use up to 40 characters."],
])("the name %p gets an inline error", async (name, message) => {
	await openNewHobbyEditor();
	await typeText("Name", name);

	await pressButton("Save");

	expect(screen.getByRole("alert")).toHaveTextContent(message);
});

test("a name is trimmed and counted in characters, not UTF-16 units", async () => {
	const { store } = await openNewHobbyEditor();
	await typeText("Name", ` ${"🎸".repeat(40)} `);

	await pressButton("Save");

	expect(store.getState().hobbies).toMatchObject([{ name: "🎸".repeat(40) }]);
});
