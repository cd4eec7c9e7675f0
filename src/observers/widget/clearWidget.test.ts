import { InjectedError } from "@dev/fakes/InjectedError";
import { buildId } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";
import { takeReportedErrors } from "@dev/testing/reportedErrors";
import { clearWidget } from "./clearWidget";

const error = new InjectedError("native error");

test("keeps the completions that are not imported yet", async () => {
	const services = createTestServices();
	services.widget.recordCompletion(buildId("session"));

	await clearWidget(services);

	expect(await services.widget.readCompletions()).toHaveProperty([buildId("session")]);
});

test("publishes the signed-out state even if the completions cannot be read", async () => {
	const services = createTestServices();
	jest.spyOn(services.widget, "readCompletions").mockRejectedValue(error);

	await clearWidget(services);

	expect(services.widget.getPages().medium.heading).toBe("You're signed out");
});

test.each(["readCompletions", "publishTimeline"])("reports a failure of %s", async (method) => {
	const services = createTestServices();
	jest.spyOn(services.widget, method).mockRejectedValue(error);

	await clearWidget(services);

	expect(takeReportedErrors()).toEqual([error]);
});
