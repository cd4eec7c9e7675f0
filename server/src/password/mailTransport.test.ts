import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { createInterface } from "node:readline";
import { noop } from "lodash";
import { createMailTransport } from "./mailTransport";

/** Reaches 127.0.0.1, but the transport classifies it as a remote host. */
const REMOTE_HOST = "[::ffff:127.0.0.1]";

/** Returns the commands that reach an SMTP server which offers no STARTTLS and accepts only EHLO. */
async function listReceivedCommands(host: string, query = "") {
	const commands: string[] = [];
	const smtpServer = createServer((socket) => {
		socket.write("220 Ready\r\n");
		createInterface(socket)
			.on("error", noop)
			.on("line", (line) => {
				const [command] = line.split(" ");
				commands.push(command);
				socket.write(
					command === "EHLO" ? "250-Hello\r\n250 AUTH PLAIN\r\n" : "502 Not implemented\r\n",
				);
			});
	});
	await once(smtpServer.listen(0, "127.0.0.1"), "listening");
	const { port } = smtpServer.address() as AddressInfo;

	await createMailTransport(`smtp://user:password@${host}:${port}${query}`)
		.sendMail({ from: "no-reply@whittle.example", to: "user@example.com" })
		.catch(noop);
	smtpServer.close();
	return commands;
}

test.each(["", "?requireTLS=false", "?ignoreTLS=true", "?opportunisticTLS=true"])(
	"a remote server without TLS gets no credentials and no mail, with the URL query %j",
	async (query) => {
		expect(await listReceivedCommands(REMOTE_HOST, query)).toEqual(["EHLO", "STARTTLS"]);
	},
);

test("a server on loopback gets the credentials without TLS", async () => {
	expect(await listReceivedCommands("127.0.0.1")).toEqual(["EHLO", "AUTH"]);
});

test.each([
	["smtp://user:password@mail.example:587", true],
	["smtp://192.0.2.1", true],
	["smtp://localhost.mail.example", true],
	["smtp://127.0.0.1.mail.example", true],
	["smtp://localhost:25", false],
	["smtp://[::1]", false],
])("the transport for %s has requireTLS %s", (smtpUrl, requireTLS) => {
	expect(createMailTransport(smtpUrl).options).toMatchObject({ requireTLS });
});
