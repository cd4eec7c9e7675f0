import { once } from "node:events";
import { createServer } from "node:http";
import { API_VERSION_HEADER } from "@whittle/contract/api";
import { getFailureKind } from "@/services/api/ApiError";
import { createHttpApi } from "@/services/api/createHttpApi";

const OWN_HEADERS = { [API_VERSION_HEADER]: 3, "content-type": "application/json" };

/** Resolves to the error of a pull from a server that gives this response. */
async function getPullError(status, headers, body) {
	const httpServer = createServer((_request, response) =>
		response.writeHead(status, headers).end(body),
	);
	await once(httpServer.listen(0, "127.0.0.1"), "listening");
	const api = createHttpApi(`http://127.0.0.1:${httpServer.address().port}`);
	return api
		.getChanges("token", { cursor: 0, seenRevision: 0 })
		.catch((error) => error)
		.finally(() => httpServer.close());
}

test.each([
	["a proxy's 404", 404, {}, "Not Found", "network"],
	["a captive portal's page", 200, {}, "<h1>Sign in</h1>", "network"],
	["our server's 500", 500, OWN_HEADERS, '{"code":"internal_error","message":""}', "server"],
	["our server's response in an unknown format", 200, OWN_HEADERS, "{}", "incompatibleResponse"],
])("%s is classified by its origin", async (_description, status, headers, body, expected) => {
	expect(getFailureKind(await getPullError(status, headers, body))).toBe(expected);
});

test("an ApiError keeps its cause", async () => {
	expect((await getPullError(502, {}, "")).cause).toMatchObject({ isAxiosError: true });
});
