import { once } from "node:events";
import { createServer } from "node:http";
import { File, Paths } from "expo-file-system";
import { INACTIVITY_TIMEOUT_MS, runTransfer } from "@/observers/media/runTransfer";
import { mockNativeTransfers } from "@dev/testing/mockNativeTransfers";
import { fileService } from "./fileService";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const PATH = "photo.jpg";
const NETWORK_ERROR = { name: "ApiError", status: null };

/** It has no request handler, so a request hangs until its test responds. */
const server = createServer();

beforeAll(async () => {
	mockNativeTransfers();
	jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
	new File(Paths.document, PATH).write("photo");
	await once(server.listen(0, "127.0.0.1"), "listening");
});

afterAll(() => {
	server.closeAllConnections();
	server.close();
});

describe.each(["uploadFile", "downloadFile"])("%s", (methodName) => {
	async function startTransfer() {
		const url = `http://127.0.0.1:${server.address().port}/media`;
		const transfer = runTransfer(new AbortController().signal, (control) =>
			fileService[methodName]({ url, headers: {}, path: PATH, fields: {}, ...control }),
		);
		const [, response] = await once(server, "request");
		return { transfer, response };
	}

	test("fails as a network error when the server never responds", async () => {
		const { transfer } = await startTransfer();

		jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);

		await expect(transfer).rejects.toMatchObject(NETWORK_ERROR);
	});

	test("fails as a network error when the server hangs in the middle of its body", async () => {
		const { transfer, response } = await startTransfer();
		response.write("partial");

		jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS);

		await expect(transfer).rejects.toMatchObject(NETWORK_ERROR);
	});

	test("succeeds when the server responds just before the timeout", async () => {
		const { transfer, response } = await startTransfer();
		jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS - 1);

		response.end("content");

		expect(await Promise.allSettled([transfer])).toMatchObject([{ status: "fulfilled" }]);
	});
});
