import { createFakeWidget } from "@dev/fakes/createFakeWidget";
import { buildId } from "@dev/testing/builders";
import { clearWidget } from "./clearWidget";

test("keeps the completions that are not imported yet", async () => {
	const widget = createFakeWidget();
	widget.recordCompletion(buildId("session"));

	await clearWidget(widget);

	expect(await widget.readCompletions()).toHaveProperty([buildId("session")]);
});

test("publishes the signed-out state even if the completions cannot be read", async () => {
	const widget = createFakeWidget();
	jest.spyOn(widget, "readCompletions").mockRejectedValue(new Error("native error"));

	await clearWidget(widget);

	expect(widget.getPages().medium.heading).toBe("You're signed out");
});
