import multipart from "@fastify/multipart";
import fastifyStatic from "@fastify/static";
import type { UploadResponse } from "@whittle/contract/api";
import { mediaSchema } from "@whittle/contract/records";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { authenticateRequest } from "../auth/authenticateRequest";
import { ApiError } from "../http/ApiError";
import { drainRequest } from "../http/drainRequest";
import { receiveUpload } from "./receiveUpload";
import { mediaRepository } from "./repository";
import { saveUpload } from "./saveUpload";

export const mediaRoutes: FastifyPluginAsyncZod = async (app) => {
	await app.register(multipart, { throwFileSizeLimit: false });
	await app.register(fastifyStatic, { serve: false, cacheControl: false });
	app.addHook("onRequest", authenticateRequest);

	app.post("/media", { onError: drainRequest }, async (request): Promise<UploadResponse> => {
		const upload = await receiveUpload(request);
		return { remoteKey: await saveUpload(app, request.userId, upload) };
	});

	app.get(
		"/media/:id/file",
		{ helmet: {}, schema: { params: mediaSchema.pick({ id: true }) } },
		async ({ userId, params }, reply) => {
			const media = await mediaRepository.findRecord(app.database, userId, params.id);
			if (!media?.remoteKey) {
				throw new ApiError("not_found", `params.id: no file has the id ${params.id}`);
			}
			return reply.sendFile(media.remoteKey, app.config.MEDIA_DIRECTORY);
		},
	);
};
