import { startProcess } from "./startProcess";
import { waitUntil } from "./waitUntil";

export type Mail = { to: string; subject: string; text: string; html: string };

/** Runs maildev in its own process, since Jest cannot load its ES modules. */
export async function startTestInbox(mailDirectory: string) {
	const inboxProcess = await startProcess({
		entryPath: "dev/testing/server/inboxMain.ts",
		settings: { MAIL_DIRECTORY: mailDirectory },
		readyPattern: /^smtp:.+/,
	});
	const unreadMails = new Set<Mail>();
	inboxProcess.output.on("line", (line) => unreadMails.add(JSON.parse(line)));

	return {
		url: inboxProcess.url,
		async waitForMail(recipient: string) {
			const mail = await waitUntil(() => [...unreadMails].find(({ to }) => to === recipient));
			unreadMails.delete(mail);
			return mail;
		},
		stop: () => inboxProcess.kill("SIGKILL"),
	};
}

/** Returns the token of the mail's app link. */
export function readResetToken({ text }: Mail) {
	return new URL(/whittle:\S+/.exec(text)![0]).searchParams.get("token")!;
}
