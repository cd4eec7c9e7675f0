import { randomBytes } from "node:crypto";
import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { dropDatabase, ensureDatabase, runQuery } from "@dev/server/databaseServer";
import type { Config } from "../../../server/src/config";
import { startTestInbox } from "./startTestInbox";

export type ResourceOptions = {
	/** Starts an SMTP inbox. Without one, the server logs each mail as failed. */
	hasInbox?: boolean;
	/** Overrides the server's environment variables. */
	settings?: Partial<Record<keyof Config, string | number>>;
};

/** Creates what one server needs: an empty database, a media directory and optionally an inbox. */
export async function createTestResources({ hasInbox, settings }: ResourceOptions = {}) {
	const databaseName = `whittle_test_${randomBytes(8).toString("hex")}`;
	const databaseUrl = await ensureDatabase(databaseName);
	const rootDirectory = await mkdtemp(path.join(tmpdir(), "whittle-test-"));
	const mediaDirectory = path.join(rootDirectory, "media");
	const inbox = hasInbox ? await startTestInbox(path.join(rootDirectory, "mail")) : undefined;

	return {
		databaseUrl,
		/** A temporary directory, which `stop` removes. */
		rootDirectory,
		mediaDirectory,
		settings: {
			DATABASE_URL: databaseUrl,
			SMTP_URL: inbox?.url ?? "smtp://mail.invalid",
			MAIL_FROM: "Whittle <no-reply@whittle.example>",
			MEDIA_DIRECTORY: mediaDirectory,
			PUBLIC_URL: "https://whittle.example",
			AUTH_REQUESTS_PER_MINUTE: 100_000,
			...settings,
		},
		runQuery: (text: string, values?: unknown[]) => runQuery(databaseUrl, text, values),
		dropDatabase: () => dropDatabase(databaseName),
		/** Lists the keys of all stored files, those of unfinished uploads included. */
		async listFileKeys() {
			const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
			return entries
				.filter((entry) => entry.isFile())
				.map((entry) => `${path.basename(entry.parentPath)}/${entry.name}`);
		},
		/** Returns the oldest mail to `recipient` that no earlier call returned. */
		waitForMail(recipient: string) {
			if (!inbox) {
				throw new Error("waitForMail requires the option hasInbox");
			}
			return inbox.waitForMail(recipient);
		},
		async stop() {
			await inbox?.stop();
			await dropDatabase(databaseName);
			await rm(rootDirectory, { recursive: true, force: true });
		},
	};
}
