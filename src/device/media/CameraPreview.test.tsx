import { render } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";
import CameraPreview from "./CameraPreview";

function startRecording() {
	jest.useFakeTimers();
	const recordAsync = jest
		.spyOn(CameraView.prototype, "recordAsync")
		.mockResolvedValue({ uri: "file:///capture.mov" });
	const ref = createRef();
	render(<CameraPreview ref={ref} mode="video" facing="back" zoom={0} />);
	ref.current.recordVideo();
	return { camera: ref.current, recordAsync };
}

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
