import type { Api } from "../account";
import { createAccountApi } from "./createAccountApi";
import { createRequestSender } from "./createRequestSender";
import { createSyncApi } from "./createSyncApi";

export function createHttpApi(baseUrl: string): Api {
	const sendRequest = createRequestSender(baseUrl);
	return { baseUrl, ...createAccountApi(sendRequest), ...createSyncApi(sendRequest) };
}
