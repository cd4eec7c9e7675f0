import type { FastifyInstance } from "fastify";
import { createFakePushGateway } from "@dev/server/createFakePushGateway";
import { buildApp } from "../../../server/src/app";
import { parseConfig } from "../../../server/src/config";
import { createApiClient } from "./apiClient";
import { createTestResources, type ResourceOptions } from "./createTestResources";

/** Builds one app for a test file. The returned object is filled before the first test. */
export function setUpTestApp(options?: ResourceOptions) {
	const context = {} as Awaited<ReturnType<typeof createTestApp>>;
	beforeAll(async () => {
		Object.assign(context, await createTestApp(options));
	});
	afterAll(async () => {
		await context.app?.close();
		await context.stop?.();
	});
	return context;
}

async function createTestApp(options?: ResourceOptions) {
	const resources = await createTestResources(options);
	const pushGateway = createFakePushGateway();
	const logLines: string[] = [];
	const app = buildApp({
		config: parseConfig(resources.settings),
		pushGateway,
		logStream: { write: (line) => logLines.push(line) },
	});
	await app.ready();
	return { ...resources, app, api: createInjectClient(app), pushGateway, logLines };
}

export function createInjectClient(app: FastifyInstance, remoteAddress?: string) {
	return createApiClient(async (url, request) => {
		const { rawPayload, statusCode, headers } = await app.inject({
			url,
			remoteAddress,
			...request,
		});
		return new Response(rawPayload.length > 0 ? rawPayload : null, {
			status: statusCode,
			headers: headers as Record<string, string>,
		});
	});
}
