import { memoize } from "lodash";
import type { FileService } from "@/services/files";
import { createFakeFiles } from "@dev/fakes/createFakeFiles";

/** A map that mirrors its changes to the Cache API, so that files survive a reload of the page. */
class CachedBlobMap extends Map<string, Blob> {
	private readonly cache = caches.open("whittle-files");

	async loadEntries(): Promise<void> {
		const cache = await this.cache;
		for (const request of await cache.keys()) {
			const response = await cache.match(request);
			if (response) {
				super.set(new URL(request.url).pathname.slice(1), await response.blob());
			}
		}
	}

	override set(path: string, blob: Blob): this {
		void this.cache.then((cache) => cache.put(`/${path}`, new Response(blob)));
		return super.set(path, blob);
	}

	override delete(path: string): boolean {
		void this.cache.then((cache) => cache.delete(`/${path}`));
		return super.delete(path);
	}
}

export async function createBrowserFiles(): Promise<FileService> {
	const blobs = new CachedBlobMap();
	const getObjectUrl = memoize(URL.createObjectURL);
	await blobs.loadEntries();
	return createFakeFiles({
		blobs,
		readTemporaryFile: async (uri) => (await fetch(uri)).blob(),
		getUri: (path) => getObjectUrl(blobs.get(path) ?? new Blob()),
	});
}
