import { once } from "node:events";
import {
	type AddressInfo,
	connect,
	createServer,
	type NetConnectOpts,
	type Socket,
} from "node:net";
import { Client } from "pg";

export type TcpProxy = Awaited<ReturnType<typeof startTcpProxy>>;

/** Proxies a test database, which may be on a Unix socket. */
export function startDatabaseProxy(databaseUrl: string) {
	const { host, port } = new Client(databaseUrl);
	const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
	return startTcpProxy(databaseUrl, target);
}

export function startSmtpProxy(smtpUrl: string) {
	const { hostname, port } = new URL(smtpUrl);
	return startTcpProxy(smtpUrl, { host: hostname, port: Number(port) });
}

/** Forwards connections from a free loopback port to `target`, until a test injects a fault. */
async function startTcpProxy(targetUrl: string, target: NetConnectOpts) {
	const sockets = new Set<Socket>();
	let isForwarding = true;

	const server = createServer({ allowHalfOpen: true }, (client) => {
		const upstream = connect(target);
		for (const socket of [client, upstream]) {
			sockets.add(socket.on("error", () => socket.destroy()));
		}
		if (isForwarding) {
			client.pipe(upstream).pipe(client);
		}
	});
	await once(server.listen(0, "127.0.0.1"), "listening");

	const url = new URL(targetUrl);
	url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
	url.searchParams.delete("host");

	return {
		/** `targetUrl` with the proxy's address. */
		url: url.href,
		waitForConnection: () => once(server, "connection"),
		/** Leaves all connections open and unanswered, as a firewall that drops packets does. */
		stopForwarding() {
			isForwarding = false;
			sockets.forEach((socket) => socket.unpipe().resume());
		},
		/** Applies to new connections only. */
		resumeForwarding() {
			isForwarding = true;
		},
		/** Resolves when any open connection next receives data. */
		waitForData: () => Promise.race([...sockets].map((socket) => once(socket, "data"))),
		stop() {
			server.close();
			sockets.forEach((socket) => socket.destroy());
		},
	};
}
