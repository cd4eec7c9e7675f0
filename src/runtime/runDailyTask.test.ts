import { buildHobby, buildSession, TEST_USER } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { storeAccount } from "@dev/testing/storeAccount";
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

test("offline and with no screen, it plans the week for the reminders and the widget", async () => {
	const services = await createServicesAfterThreeWeeks();

	await runDailyTask(createRuntime(services));

	expect(services.notifications.listScheduled()).toMatchObject([
		{ fireAt: new Date("2027-03-22T18:00") },
	]);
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
	services.api.getChanges.mockResolvedValue({
		user: TEST_USER,
		hobbies: [],
		sessions: [],
		media: [],
		cursor: 0,
		hasMore: false,
	});
	services.api.pushRecord.mockImplementation(async (_token, _collection, record) => record);

	await runDailyTask(createRuntime(services));

	expect(services.api.pushRecord).toHaveBeenCalledWith(
		"test-token",
		"sessions",
		expect.objectContaining({ id: session.id, status: "done" }),
	);
});
