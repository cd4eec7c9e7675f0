import { buildHobby, buildSession } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { storeAccount } from "@dev/testing/storeAccount";
import { acceptSyncRequests } from "@dev/testing/syncResponses";
import { createRuntime } from "./createRuntime";
import { runDailyTask } from "./runDailyTask";

const session = buildSession("2027-03-01");

async function createServicesAfterThreeWeeks() {
	jest.useFakeTimers({ now: new Date("2027-03-22T04:00") });
	const services = createTestServices();
	services.notifications.permission.status = "granted";
	const hobby = buildHobby({ weekdays: [1], reminderMode: "custom", reminderTime: "18:00" });
	await storeAccount(services, { hobbies: [hobby], sessions: [session] });
	return services;
}

test("offline after three weeks, it schedules the current week's reminders", async () => {
	const services = await createServicesAfterThreeWeeks();

	await runDailyTask(createRuntime(services));

	expect(services.notifications.listScheduled()).toMatchObject([
		{ fireAt: new Date("2027-03-22T18:00") },
	]);
});

test("offline after three weeks, it publishes the current week to the widget", async () => {
	const services = await createServicesAfterThreeWeeks();

	await runDailyTask(createRuntime(services));

	expect(services.widget.getPages().medium.rows[0].sessionId).toBe(buildSession("2027-03-22").id);
});

test("in a new process after travel, it moves a reminder to its local time", async () => {
	const services = await createServicesAfterThreeWeeks();
	await runDailyTask(createRuntime(services));
	setTimeZone("America/Vancouver");
	const { notifications } = services;

	await runDailyTask(createRuntime({ ...createTestServices(services), notifications }));

	expect(notifications.listScheduled()).toMatchObject([
		{ fireAt: new Date("2027-03-22T18:00-07:00") },
	]);
});

test("in a process that started before travel, it reloads the app", async () => {
	const services = await createServicesAfterThreeWeeks();
	const reloadApp = jest.spyOn(services.lifecycle, "reloadApp");
	const runtime = createRuntime(services);
	setTimeZone("America/Vancouver");

	await runDailyTask(runtime);

	expect(reloadApp).toHaveBeenCalledTimes(1);
});

test("it sends a completion from the widget to the server", async () => {
	const services = await createServicesAfterThreeWeeks();
	services.widget.recordCompletion(session.id, new Date("2027-03-01T19:00"));
	acceptSyncRequests(services.api);

	await runDailyTask(createRuntime(services));

	expect(services.api.pushRecords).toHaveBeenCalledWith(
		"test-token",
		expect.anything(),
		"sessions",
		expect.arrayContaining([expect.objectContaining({ id: session.id, status: "done" })]),
	);
});
