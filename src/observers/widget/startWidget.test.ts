import { completeSession, reopenSession } from "@/store/actions/completionActions";
import { commitChanges } from "@/store/actions/recordChanges";
import { setSessionNote } from "@/store/actions/sessionActions";
import { startStopwatch } from "@/store/actions/timerActions";
import { createFakeLifecycle } from "@dev/fakes/createFakeLifecycle";
import { createFakeWidget } from "@dev/fakes/createFakeWidget";
import { InjectedError } from "@dev/fakes/InjectedError";
import { buildHobby, buildId, buildSession } from "@dev/testing/builders";
import { getSession, openTestStore } from "@dev/testing/openTestStore";
import { reportError, takeReportedErrors } from "@dev/testing/reportedErrors";
import { startWidget } from "./startWidget";

const MONDAY = "2027-03-01";
const SESSION_ID = buildSession(MONDAY).id;
const COMPLETED_AT = new Date(`${MONDAY}T09:30`);

let store, widget, lifecycle, controller;

function flushPromises() {
	return jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
	jest.useFakeTimers({ now: new Date(`${MONDAY}T10:00`) });
	store = await openTestStore(`${MONDAY}T10:00`, { hobbies: [buildHobby()] });
	widget = createFakeWidget();
	lifecycle = createFakeLifecycle();
	controller = startWidget(store, { widget, lifecycle, reportError });
	await flushPromises();
});

afterEach(() => jest.restoreAllMocks());

describe("publishing", () => {
	test("publishes the plan at start", () => {
		expect(widget.getPages().medium.title).toBe("Today · 0 of 1");
	});

	test("publishes a session that is completed in the app", async () => {
		completeSession(store, SESSION_ID);
		await flushPromises();

		expect(widget.getPages().medium.title).toBe("Today · 1 of 1");
	});

	test("publishes nothing for a note", async () => {
		setSessionNote(store, SESSION_ID, "Scales");
		await flushPromises();

		expect(widget.publishCount).toBe(1);
	});

	test("publishes nothing for a running timer", async () => {
		startStopwatch(store, SESSION_ID);
		await flushPromises();

		expect(widget.publishCount).toBe(1);
	});

	test("retries a failed publish", async () => {
		jest.spyOn(widget, "publishTimeline").mockRejectedValueOnce(new InjectedError("native error"));
		completeSession(store, SESSION_ID);

		await jest.advanceTimersByTimeAsync(10_000);

		expect(widget.getPages().medium.title).toBe("Today · 1 of 1");
	});

	test("publishes an Undo that is made during the publish of its change", async () => {
		const { publishTimeline } = widget;
		jest.spyOn(widget, "publishTimeline").mockImplementationOnce((timeline, completions) => {
			reopenSession(store, SESSION_ID);
			return publishTimeline(timeline, completions);
		});

		completeSession(store, SESSION_ID);
		await flushPromises();

		expect(widget.getPages().medium.title).toBe("Today · 0 of 1");
	});

	test("refreshWidget reports a native error and resolves", async () => {
		const error = new InjectedError("native error");
		jest.spyOn(widget, "readCompletions").mockRejectedValue(error);

		await controller.refreshWidget();

		expect(takeReportedErrors()).toEqual([error]);
	});
});

describe("importing", () => {
	beforeEach(() => widget.recordCompletion(SESSION_ID, COMPLETED_AT));

	test("imports a completion with its own time on a return to the foreground", async () => {
		lifecycle.enterForeground();
		await flushPromises();

		expect(getSession(store, MONDAY).completedAt).toBe(COMPLETED_AT.toISOString());
	});

	test("imports a completion before it publishes another change", async () => {
		commitChanges(store, { hobbies: [buildHobby({ color: "#3D82E6" })] });
		await flushPromises();

		expect(getSession(store, MONDAY).status).toBe("done");
	});

	test("keeps a completion in the widget while the write fails", async () => {
		store.storage.remainingWriteCount = 0;

		await controller.refreshWidget();
		await flushPromises();

		expect(await widget.readCompletions()).toHaveProperty([SESSION_ID]);
	});

	test("removes a completion from the widget once a retried write succeeds", async () => {
		store.storage.remainingWriteCount = 0;
		await controller.refreshWidget();
		store.storage.remainingWriteCount = Infinity;

		await controller.refreshWidget();

		expect(await widget.readCompletions()).toEqual({});
		expect(getSession(await store.restartStore(), MONDAY).status).toBe("done");
	});

	test("imports a completion that is recorded during the write", async () => {
		const { flushWrites } = store;
		jest.spyOn(store, "flushWrites").mockImplementationOnce(() => {
			widget.recordCompletion(buildSession("2027-03-03").id);
			return flushWrites();
		});

		await controller.refreshWidget();

		expect(getSession(store, "2027-03-03").status).toBe("done");
	});

	test("discards the completion of an unknown session", async () => {
		widget.recordCompletion(buildId("unknown session"));

		await controller.refreshWidget();

		expect(await widget.readCompletions()).toEqual({});
	});

	test("does not import an undone completion again after a restart", async () => {
		await controller.refreshWidget();
		reopenSession(store, SESSION_ID);
		await Promise.all([controller.stop(), store.flushWrites()]);
		widget.recordCompletion(SESSION_ID, COMPLETED_AT);

		const restartedStore = await store.restartStore();
		await startWidget(restartedStore, { widget, lifecycle, reportError }).refreshWidget();

		expect(getSession(restartedStore, MONDAY).status).toBe("planned");
	});

	test("imports a new completion after Undo", async () => {
		await controller.refreshWidget();
		reopenSession(store, SESSION_ID);
		await flushPromises();
		widget.recordCompletion(SESSION_ID, new Date(`${MONDAY}T10:01`));

		await controller.refreshWidget();

		expect(getSession(store, MONDAY).status).toBe("done");
	});
});

describe("stop", () => {
	test("waits for a publish in progress", async () => {
		jest.spyOn(widget, "publishTimeline").mockReturnValue(new Promise(() => {}));
		completeSession(store, SESSION_ID);
		await flushPromises();
		const onStop = jest.fn();

		controller.stop().then(onStop);
		await flushPromises();

		expect(onStop).not.toHaveBeenCalled();
	});

	test("prevents every later publish", async () => {
		await controller.stop();

		completeSession(store, SESSION_ID);
		lifecycle.enterForeground();
		await controller.refreshWidget();

		expect(widget.publishCount).toBe(1);
	});
});
