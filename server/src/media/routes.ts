import multipart from "@fastify/multipart";
import fastifyStatic from "@fastify/static";
import type { UploadResponse } from "@whittle/contract/api";
import { mediaSchema } from "@whittle/contract/records";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { authenticateRequest } from "../auth/authenticateRequest";
import { ApiError } from "../http/ApiError";
import { drainRequest } from "../http/drainRequest";
import { addRecordRoutes } from "../sync/recordRoutes";
import { receiveUpload } from "./receiveUpload";
import { findMedia } from "./repository";
import { saveMedia } from "./saveMedia";
import { saveUpload } from "./saveUpload";

export const mediaRoutes: FastifyPluginAsyncZod = async (app) => {
	await app.register(multipart, { throwFileSizeLimit: false });
	await app.register(fastifyStatic, { serve: false, cacheControl: false });
	app.addHook("onRequest", authenticateRequest);

	addRecordRoutes(app, { url: "/media/:id", schema: mediaSchema, saveRecord: saveMedia });

	app.post("/media", { onError: drainRequest }, async (request): Promise<UploadResponse> => {
		const upload = await receiveUpload(request);
		return { remoteKey: await saveUpload(app, request.userId, upload) };
	});

	app.get(
		"/media/:id/file",
		{ helmet: {}, schema: { params: mediaSchema.pick({ id: true }) } },
		async ({ userId, params }, reply) => {
			const stored = await findMedia(app.database, userId, params.id);
			if (!stored?.record.remoteKey) {
				throw new ApiError("not_found", `params.id: no file has the id ${params.id}`);
			}
			// no-cache makes a client revalidate, so each use of its cached copy is authenticated.
			return reply
				.header("cache-control", "private, no-cache")
				.sendFile(stored.record.remoteKey, app.config.MEDIA_DIRECTORY);
		},
	);
};
