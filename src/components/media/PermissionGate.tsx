import { type ReactNode, useEffect, useState } from "react";
import { useServices } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import type { PermissionName } from "@/services/media";
import EmptyState from "../EmptyState";

const ICONS = { camera: "camera-outline", microphone: "mic-off-outline" } as const;

type Props = { name: PermissionName; children: ReactNode };

/** Asks for a permission, and renders `children` once granted, or else the reason it is needed. */
export default function PermissionGate({ name, children }: Props): ReactNode {
	const { checkPermission, lifecycle, reportError } = useServices();
	const [isGranted, setIsGranted] = useState<boolean | null>(null);

	useEffect(() => {
		function updatePermission({ canPrompt }: { canPrompt: boolean }): void {
			checkPermission(name, canPrompt).then(setIsGranted, reportError);
		}
		updatePermission({ canPrompt: true });
		const unsubscribe = lifecycle.subscribeToForeground(() =>
			updatePermission({ canPrompt: false }),
		);
		return () => unsubscribe();
	}, [name, checkPermission, lifecycle, reportError]);

	if (isGranted === null) {
		return null;
	}
	if (isGranted) {
		return children;
	}
	return (
		<EmptyState
			icon={ICONS[name]}
			title={getText(`permissions.${name}.title`)}
			message={getText(`permissions.${name}.message`)}
			action={{ label: getText("common.openSettings"), onPress: lifecycle.openSystemSettings }}
		/>
	);
}
