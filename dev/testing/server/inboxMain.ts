/** Prints the SMTP URL of a new inbox, and then each received mail as one line of JSON. */
async function runInbox() {
	const { MailDev } = await import("maildev");
	const { smtp } = await new MailDev({
		ip: "127.0.0.1",
		smtp: 0,
		mailDirectory: process.env.MAIL_DIRECTORY,
		disableWeb: true,
		silent: true,
	}).start();
	smtp.on("new", ({ to, subject, text, html }) => {
		console.log(JSON.stringify({ to: to[0].address, subject, text, html }));
	});
	console.log(`smtp://127.0.0.1:${smtp.getPort()}`);
}

runInbox();
