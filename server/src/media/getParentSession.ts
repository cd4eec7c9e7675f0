import type { Session } from "@whittle/contract/records";
import { ApiError } from "../http/ApiError";
import { findSession } from "../sessions/repository";
import type { UserWrite } from "../sync/userWrite";

export async function getParentSession(write: UserWrite, sessionId: string): Promise<Session> {
	const session = await findSession(write, sessionId);
	if (!session) {
		throw new ApiError("parent_not_found", `body.sessionId: no session has the id ${sessionId}`);
	}
	return session;
}
