export type PushPayload = { title: string; body: string };

export type PushGateway = {
	register: (token: string) => Promise<void>;
	send: (userId: string, payload: PushPayload) => Promise<void>;
};
