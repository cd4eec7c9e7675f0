export type PushPayload = { title: string; body: string };

/**
 * The extension point for a push vendor. Production runs without one, because reminders are
 * scheduled on the phone, so no route calls `register`. A new password calls `send`.
 */
export type PushGateway = {
	register: (token: string) => Promise<void>;
	send: (userId: string, payload: PushPayload) => Promise<void>;
};
