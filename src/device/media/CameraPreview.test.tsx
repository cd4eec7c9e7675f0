import { act, render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";
import CameraPreview from "./CameraPreview";

const FRAME_MS = 17;

beforeEach(() => {
	jest.useFakeTimers();
});

function advanceFrame() {
	act(() => jest.advanceTimersByTime(FRAME_MS));
}

function switchToPhotoMode() {
	render(<CameraPreview mode="video" facing="back" zoom={0} />);
	advanceFrame();
	screen.rerender(<CameraPreview mode="photo" facing="back" zoom={0} />);
}

function startRecording() {
	const recordAsync = jest
		.spyOn(CameraView.prototype, "recordAsync")
		.mockResolvedValue({ uri: "file:///capture.mov" });
	const ref = createRef();
	render(<CameraPreview ref={ref} mode="video" facing="back" zoom={0} />);
	advanceFrame();
	ref.current.recordVideo();
	return { camera: ref.current, recordAsync };
}

test("the commit that unmounts the video view mounts no photo view", () => {
	switchToPhotoMode();

	expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});

test("the photo view mounts one frame after the switch", () => {
	switchToPhotoMode();

	advanceFrame();

	expect(screen.UNSAFE_getByType(CameraView).props.mode).toBe("picture");
});

test("a new preview mounts no view in its first commit, which can unmount another preview", () => {
	render(<CameraPreview mode="photo" facing="back" zoom={0} />);

	expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});

test("a recording is limited to 10 minutes", () => {
	expect(startRecording().recordAsync).toHaveBeenCalledWith(
		expect.objectContaining({ maxDuration: 600 }),
	);
});

test("a stop right after the start reaches the camera after one second", () => {
	const stopRecording = jest.spyOn(CameraView.prototype, "stopRecording").mockReturnValue();

	startRecording().camera.stopRecording();

	jest.advanceTimersByTime(999);
	expect(stopRecording).not.toHaveBeenCalled();
	jest.advanceTimersByTime(1);
	expect(stopRecording).toHaveBeenCalled();
});
