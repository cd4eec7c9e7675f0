import { request } from "node:http";
import { text } from "node:stream/consumers";
// The package does not export its native module.
import nativeFileSystem from "../../node_modules/expo-file-system/src/ExpoFileSystem";

/** Implements the native transfers of expo-file-system with node:http and no timeout. */
export function mockNativeTransfers() {
	const requestsByKey = new Map();
	const cancelRequest = (key) => requestsByKey.get(key).destroy(new Error("cancelled"));

	async function sendRequest(key, url, options, body?) {
		const response = await new Promise((resolve, reject) =>
			requestsByKey.set(key, request(url, options, resolve).on("error", reject).end(body)),
		);
		return { status: response.statusCode, headers: response.headers, body: await text(response) };
	}

	const uploadTask = nativeFileSystem.FileSystemUploadTask.prototype;
	jest.spyOn(uploadTask, "start").mockImplementation(function (url, file, { headers }) {
		return sendRequest(this, url, { method: "POST", headers }, file.textSync());
	});
	jest.spyOn(uploadTask, "cancel").mockImplementation(function () {
		cancelRequest(this);
	});
	jest
		.spyOn(nativeFileSystem, "downloadFileAsync")
		.mockImplementation(async (url, file, { headers }, downloadId) => {
			const { body } = await sendRequest(downloadId, url, { headers });
			file.write(body);
			return file.uri;
		});
	jest.spyOn(nativeFileSystem, "cancelDownloadAsync").mockImplementation(cancelRequest);
}
