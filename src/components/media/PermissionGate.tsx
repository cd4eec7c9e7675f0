import { type ReactNode, useEffect, useState } from "react";
import { useServices } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import type { PermissionName } from "@/services/media";
import EmptyState from "../EmptyState";

const ICONS = { camera: "camera-outline", microphone: "mic-off-outline" } as const;

type Props = { name: PermissionName; children: ReactNode };

/** Asks for a permission, and renders `children` once granted, or else the reason it is needed. */
export default function PermissionGate({ name, children }: Props): ReactNode {
	const { checkPermission, lifecycle } = useServices();
	const [isGranted, setIsGranted] = useState<boolean | null>(null);

	useEffect(() => {
		void checkPermission(name, true).then(setIsGranted);
		return lifecycle.subscribeToForeground(() => checkPermission(name, false).then(setIsGranted));
	}, [name, checkPermission, lifecycle]);

	if (isGranted !== false) {
		return isGranted && children;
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
