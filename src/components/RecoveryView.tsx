import type { ReactNode } from "react";
import { getText } from "@/i18n/getText";
import EmptyState from "./EmptyState";

type Props = { failure: "load" | "render"; onRetry: () => void };

export default function RecoveryView({ failure, onRetry }: Props): ReactNode {
	return (
		<EmptyState
			icon="construct-outline"
			title={getText(`failure.${failure}Title`)}
			message={getText(`failure.${failure}Message`)}
			action={{ label: getText("common.retry"), onPress: onRetry }}
		/>
	);
}
