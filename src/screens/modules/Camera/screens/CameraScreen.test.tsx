import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { UnsupportedVideoError } from "@whittle/contract/video/UnsupportedVideoError";
import { Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { CAMERA_URL } from "@/domain/links";
import { FILTERS } from "@/domain/media/filters";
import { startStopwatch } from "@/store/actions/timerActions";
import { selectTodaySessions } from "@/store/selectors/planSelectors";
import { listRecords } from "@/utils/recordIndex";
import { buildHobby, buildId, buildSession } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";
import { advanceTime, pressButton, pressControl, renderApp } from "@dev/testing/renderApp";

const SESSION_ID = buildSession("2027-03-01").id;
const hobbies = [buildHobby(), buildHobby({ name: "Pottery", weekdays: [6] })];

async function openCamera(options = {}) {
	const app = await renderApp({ hobbies, ...options });
	await pressButton("Guitar, Monday 1 March, Planned");
	await pressButton("Camera");
	return app;
}

function listMedia(store) {
	return listRecords(store.getState().media.byShard);
}

async function advanceSeconds(count) {
	for (let index = 0; index < count; index++) {
		await advanceTime(1000);
	}
}

test("a photo is attached to the session and shown as pending", async () => {
	await openCamera();

	await pressButton("Take photo");
	await pressButton("Close");

	expect(screen.getByRole("button", { name: "Photo, Pending" })).toBeOnTheScreen();
});

test("a photo is processed with the selected filter", async () => {
	const { services } = await openCamera();
	await pressControl("radio", "Sepia");

	await pressButton("Take photo");

	expect(services.processPhoto).toHaveBeenCalledWith("file:///cache/capture.jpg", FILTERS.sepia);
});

test("the live preview shows a filter's tint over a monochrome picture", async () => {
	await openCamera();

	await pressControl("radio", "Sepia");

	const [content] = screen.getAllByTestId("filter-content");
	const preview = within(content.parent.parent);
	expect(preview.getByTestId("filter-tint")).toHaveStyle({
		backgroundColor: "#B0702A",
		opacity: 0.28,
	});
	expect(Platform.OS === "ios" ? preview.getByTestId("filter-desaturation") : content).toHaveStyle(
		Platform.select({
			ios: { mixBlendMode: "saturation", backgroundColor: "#808080" },
			android: { filter: "grayscale(1)" },
		}),
	);
});

test("closing during a recording saves the video with its length and filter", async () => {
	const { store } = await openCamera();
	await pressControl("radio", "Mono");
	await pressControl("radio", "Video");
	await pressButton("Start recording");
	await advanceTime(12_000);

	await pressButton("Close");

	expect(listMedia(store)).toMatchObject([{ kind: "video", durationSec: 12, filterId: "mono" }]);
	expect(screen.getByLabelText("Note")).toBeOnTheScreen();
});

test("a recording is saved even if processVideo would reject it", async () => {
	const { store, services } = await openCamera();
	services.processVideo.mockRejectedValue(new UnsupportedVideoError());
	await pressControl("radio", "Video");
	await pressButton("Start recording");

	await pressButton("Close");

	expect(listMedia(store)).toMatchObject([{ kind: "video" }]);
});

test("a pinch zooms", async () => {
	await openCamera();

	await act(async () =>
		fireGestureHandler(getByGestureTestId("camera-pinch"), [{ scale: 1 }, { scale: 4 }]),
	);

	expect(screen.getByLabelText("back camera at zoom 0.5")).toBeOnTheScreen();
});

test("the slider zooms", async () => {
	await openCamera();

	fireEvent(screen.getByLabelText("Zoom"), "valueChange", 0.3);

	expect(screen.getByLabelText("back camera at zoom 0.3")).toBeOnTheScreen();
});

test("switching to the front camera resets the zoom", async () => {
	await openCamera();
	fireEvent(screen.getByLabelText("Zoom"), "valueChange", 0.3);

	await pressButton("Switch camera");

	expect(screen.getByLabelText("front camera at zoom 0")).toBeOnTheScreen();
});

test("the grid can be turned on", async () => {
	await openCamera();

	await pressControl("switch", "Grid");

	expect(screen.getByTestId("camera-grid")).toBeOnTheScreen();
});

describe("the self-timer", () => {
	async function startSelfTimer() {
		const app = await openCamera();
		await pressButton("Self-timer, Off");
		await pressButton("Take photo");
		await advanceSeconds(2);
		return app;
	}

	test("counts down, then takes the photo", async () => {
		const { store } = await startSelfTimer();
		expect(screen.getByRole("timer")).toHaveTextContent("1");

		await advanceSeconds(1);

		expect(listMedia(store)).toHaveLength(1);
	});

	test("takes no photo once the app is in the background", async () => {
		const { store, services } = await startSelfTimer();
		jest.spyOn(services.lifecycle, "isInForeground").mockReturnValue(false);

		await advanceSeconds(1);

		expect(listMedia(store)).toEqual([]);
	});

	test("can be cancelled", async () => {
		const { store } = await startSelfTimer();

		await pressButton("Cancel timer");
		await advanceSeconds(3);

		expect(listMedia(store)).toEqual([]);
	});
});

describe("a denied permission", () => {
	function denyPermission(deniedName) {
		const services = createTestServices();
		jest.spyOn(services.lifecycle, "openSystemSettings");
		services.checkPermission.mockImplementation(async (name) => name !== deniedName);
		return openCamera({ services });
	}

	test("for the camera replaces the controls with its reason", async () => {
		await denyPermission("camera");

		expect(screen.getByText("Whittle needs the camera")).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: "Take photo" })).not.toBeOnTheScreen();
	});

	test("for the microphone shows its reason in video mode", async () => {
		await denyPermission("microphone");

		await pressControl("radio", "Video");

		expect(screen.getByText("Whittle needs the microphone")).toBeOnTheScreen();
	});

	test("links to the system settings", async () => {
		const { services } = await denyPermission("camera");

		await pressButton("Open settings");

		expect(services.lifecycle.openSystemSettings).toHaveBeenCalled();
	});
});

describe("from the widget", () => {
	test("a photo attaches to today's next planned session", async () => {
		const { store } = await renderApp({ hobbies, launchUrl: CAMERA_URL });

		await pressButton("Take photo");

		expect(listMedia(store)).toMatchObject([{ sessionId: SESSION_ID }]);
	});

	test("a photo attaches to the session whose stopwatch is running", async () => {
		const pianoSessionId = buildSession("2027-03-01", { hobbyId: buildId("Piano") }).id;
		const { store, services } = await renderApp({
			hobbies: [buildHobby(), buildHobby({ name: "Piano", createdAt: "2026-02-01T00:00:00.000Z" })],
		});
		act(() => startStopwatch(store, pianoSessionId));
		await act(async () => services.openUrl(CAMERA_URL));

		await pressButton("Take photo");

		expect(listMedia(store)).toMatchObject([{ sessionId: pianoSessionId }]);
	});

	test("a camera left open since Monday attaches to Wednesday's session on Wednesday", async () => {
		const { store, services } = await renderApp({ hobbies, launchUrl: CAMERA_URL });
		jest.setSystemTime(new Date("2027-03-03T10:00"));
		await act(async () => services.openUrl(CAMERA_URL));
		await act(async () => services.lifecycle.enterForeground());

		await pressButton("Take photo");

		expect(listMedia(store)).toMatchObject([{ sessionId: buildSession("2027-03-03").id }]);
	});

	test("photos attach to one new session of the hobby that the user picks", async () => {
		const { store } = await renderApp({ hobbies, launchUrl: CAMERA_URL });
		await pressButton("Attaching to Guitar. Change");
		await pressButton("Pottery");

		await pressButton("Take photo");
		await pressButton("Take photo");

		const { id } = selectTodaySessions(store.getState()).find(
			({ hobbyId }) => hobbyId === buildId("Pottery"),
		);
		expect(listMedia(store)).toMatchObject([{ sessionId: id }, { sessionId: id }]);
	});

	test("Back in the session picker returns to the camera", async () => {
		await renderApp({ hobbies, launchUrl: CAMERA_URL });
		await pressButton("Attaching to Guitar. Change");

		await pressButton("Back");

		expect(screen.getByRole("button", { name: "Attaching to Guitar. Change" })).toBeOnTheScreen();
	});

	test("picking another session keeps the selected filter", async () => {
		await renderApp({ hobbies, launchUrl: CAMERA_URL });
		await pressControl("radio", "Sepia");

		await pressButton("Attaching to Guitar. Change");
		await pressButton("Pottery");

		expect(screen.getByRole("radio", { name: "Sepia" })).toBeChecked();
	});

	test("cancelling creates no session", async () => {
		const { store } = await renderApp({ now: "2027-03-02T10:00", hobbies, launchUrl: CAMERA_URL });
		await pressButton("Pottery");

		await pressButton("Close");

		expect(selectTodaySessions(store.getState())).toEqual([]);
	});
});
