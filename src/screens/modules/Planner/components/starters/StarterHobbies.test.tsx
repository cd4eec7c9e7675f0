import { HOBBY_COLORS } from "@/theme/colors";
import { pressButton, renderApp } from "@dev/testing/renderApp";

test("a starter fills in the editor, so that Save alone adds it", async () => {
	const { store } = await renderApp();
	await pressButton("Knitting");

	await pressButton("Save");

	expect(store.getState().hobbies).toMatchObject([
		{
			name: "Knitting",
			icon: "sheep",
			color: HOBBY_COLORS.pink,
			perWeek: 3,
			reminderMode: "daily",
		},
	]);
});

test("Cancel leaves an unedited starter without a prompt", async () => {
	const { services } = await renderApp();
	await pressButton("Knitting");

	await pressButton("Cancel");

	expect(services.requestConfirmation).not.toHaveBeenCalled();
});
