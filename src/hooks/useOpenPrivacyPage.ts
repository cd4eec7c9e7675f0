import { PRIVACY_PATH } from "@whittle/contract/links";
import { useServices } from "./useRuntime";

export function useOpenPrivacyPage(): () => Promise<void> {
	const { api, lifecycle, reportError } = useServices();
	return () => lifecycle.openWebPage(`${api.baseUrl}/${PRIVACY_PATH}`).catch(reportError);
}
