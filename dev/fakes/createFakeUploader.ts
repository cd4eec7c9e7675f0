import type { FileService } from "@/services/files";

export type FakeUploader = {
	uploadFile: FileService["uploadFile"];
	/** A response to give in place of a key, or "network" to give none. */
	failure: { status: number; body: string } | "network" | null;
	delayMs: number;
};

/** Accepts each upload and returns a key, unless it is set to fail. */
export function createFakeUploader(): FakeUploader {
	const uploader: FakeUploader = {
		failure: null,
		delayMs: 0,
		async uploadFile({ fields }) {
			await new Promise((resolve) => setTimeout(resolve, uploader.delayMs));
			if (uploader.failure === "network") {
				throw new Error('failure is "network", so the upload got no response');
			}
			return (
				uploader.failure ?? {
					status: 200,
					body: JSON.stringify({ remoteKey: `fake/${fields.id}` }),
				}
			);
		},
	};
	return uploader;
}
