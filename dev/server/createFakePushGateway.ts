import type { PushGateway, PushPayload } from "../../server/src/push/PushGateway";

export type FakePushGateway = PushGateway & {
	registeredTokens: string[];
	sentMessages: { userId: string; payload: PushPayload }[];
};

/** Records its calls in memory. */
export function createFakePushGateway(): FakePushGateway {
	const gateway: FakePushGateway = {
		registeredTokens: [],
		sentMessages: [],
		async register(token) {
			gateway.registeredTokens.push(token);
		},
		async send(userId, payload) {
			gateway.sentMessages.push({ userId, payload });
		},
	};
	return gateway;
}
