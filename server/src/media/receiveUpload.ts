import { MAX_MEDIA_FILE_BYTES } from "@whittle/contract/limits";
import { mediaSchema } from "@whittle/contract/records";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { ApiError } from "../http/ApiError";
import { createValidationError } from "../http/validation";
import { detectExtension } from "./detectExtension";
import { createRemoteKey, createTemporaryKey } from "./storage";

const MULTIPART_LIMITS = { fileSize: MAX_MEDIA_FILE_BYTES, files: 1, fields: 10, fieldSize: 1024 };

const formSchema = mediaSchema.pick({ id: true, sessionId: true, kind: true }).extend({
	file: z.object({ sizeBytes: z.number(), isTruncated: z.boolean() }, "must be a file part"),
});

export type Upload = Omit<z.infer<typeof formSchema>, "file"> & {
	remoteKey: string;
	sizeBytes: number;
};

/** Streams the request's file to disk, validates the form and gives the file its final key. */
export async function receiveUpload(request: FastifyRequest): Promise<Upload> {
	if (!request.isMultipart()) {
		throw new ApiError(
			"unsupported_media_type",
			"headers.content-type: must be multipart/form-data",
		);
	}
	const { storage } = request.server;
	const temporaryKey = createTemporaryKey();
	try {
		const form = formSchema.safeParse(await readForm(request, temporaryKey).catch(throwReadError));
		if (!form.success) {
			throw createValidationError(form.error);
		}
		const { file, ...fields } = form.data;
		if (file.isTruncated) {
			throw new ApiError(
				"payload_too_large",
				`body.file: must have at most ${MAX_MEDIA_FILE_BYTES} bytes`,
			);
		}
		const extension = await detectExtension(storage.getPath(temporaryKey), fields.kind);
		const remoteKey = createRemoteKey(request.userId, extension);
		await storage.moveFile(temporaryKey, remoteKey);
		return { ...fields, remoteKey, sizeBytes: file.sizeBytes };
	} catch (error) {
		await storage.removeFiles([temporaryKey]);
		throw error;
	}
}

/** Reads the parts in any order, and writes the file part to `fileKey`. */
async function readForm(
	request: FastifyRequest,
	fileKey: string,
): Promise<Record<string, unknown>> {
	const form: Record<string, unknown> = {};
	for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
		if (part.type === "file") {
			const sizeBytes = await request.server.storage.writeFile(fileKey, part.file);
			form[part.fieldname] = { sizeBytes, isTruncated: part.file.truncated };
		} else if (typeof part.value === "string") {
			form[part.fieldname] = part.value;
		}
	}
	return form;
}

/** The parser reports a malformed body with a plain Error. Only a disk error has a `syscall`. */
function throwReadError(error: NodeJS.ErrnoException): never {
	throw error.syscall ? error : new ApiError("invalid_request", `body: ${error.message}`);
}
