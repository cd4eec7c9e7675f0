import type { FileService, UploadResult } from "@/services/files";
import { InjectedError } from "./InjectedError";

export type FakeUploader = {
	uploadFile: FileService["uploadFile"];
	/** Overrides the successful response. "network" rejects the upload with no response. */
	failure: Partial<UploadResult> | "network" | null;
	delayMs: number;
};

/** Accepts each upload and returns a key, unless it is set to fail. */
export function createFakeUploader(): FakeUploader {
	const uploader: FakeUploader = {
		failure: null,
		delayMs: 0,
		async uploadFile({ fields, signal }) {
			await new Promise((resolve, reject) => {
				setTimeout(resolve, uploader.delayMs);
				signal.addEventListener("abort", () => reject(new Error("the upload was aborted")));
			});
			if (uploader.failure === "network") {
				throw new InjectedError('failure is "network", so the upload got no response');
			}
			const body = JSON.stringify({ remoteKey: `fake/${fields.id}` });
			return { status: 200, headers: {}, body, ...uploader.failure };
		},
	};
	return uploader;
}
