import { INACTIVITY_TIMEOUT_MS, runTransfer } from "./runTransfer";

/** Starts a transfer that never settles, and returns the control that it received. */
function startPendingTransfer(signal = new AbortController().signal) {
	jest.useFakeTimers();
	const startTransfer = jest.fn(() => new Promise(() => {}));
	runTransfer(signal, startTransfer);
	return startTransfer.mock.lastCall[0];
}

test("a transfer without progress is aborted at the timeout", () => {
	const { signal } = startPendingTransfer();

	jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);

	expect(signal.aborted).toBe(true);
});

test("progress restarts the timeout", () => {
	const { signal, onProgress } = startPendingTransfer();
	jest.advanceTimersByTime(0.75 * INACTIVITY_TIMEOUT_MS);

	onProgress();
	jest.advanceTimersByTime(0.75 * INACTIVITY_TIMEOUT_MS);

	expect(signal.aborted).toBe(false);
});

test("the caller's signal aborts the transfer", () => {
	const controller = new AbortController();
	const { signal } = startPendingTransfer(controller.signal);

	controller.abort();

	expect(signal.aborted).toBe(true);
});
