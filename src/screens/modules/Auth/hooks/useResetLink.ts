import { useCallback, useEffect, useState } from "react";
import { useServices } from "@/hooks/useRuntime";
import { ApiError, hasErrorCode } from "@/services/api/ApiError";

type LinkState =
	| { status: "checking" }
	| { status: "valid"; email: string }
	| { status: "invalid" }
	| { status: "checkFailed"; error: unknown };

type ResetLink = { link: LinkState; retryCheck: () => void; invalidateLink: () => void };

/** Asks the server whether `token` is valid, and whose it is. `token` must not change. */
export function useResetLink(token: string): ResetLink {
	const { api, reportError } = useServices();
	const [link, setLink] = useState<LinkState>({ status: "checking" });

	const checkToken = useCallback(async (): Promise<LinkState> => {
		try {
			const { email } = await api.checkResetToken(token);
			return { status: "valid", email };
		} catch (error) {
			if (!(error instanceof ApiError)) {
				reportError(error);
			}
			return hasErrorCode(error, "reset_token_invalid")
				? { status: "invalid" }
				: { status: "checkFailed", error };
		}
	}, [api, reportError, token]);

	useEffect(() => {
		if (link.status === "checking") {
			void checkToken().then(setLink);
		}
	}, [link.status, checkToken]);

	return {
		link,
		retryCheck: () => setLink({ status: "checking" }),
		invalidateLink: () => setLink({ status: "invalid" }),
	};
}
