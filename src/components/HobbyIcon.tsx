import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactNode } from "react";
import { HOBBY_ICONS } from "@/theme/hobbyIcons";

type Props = { icon: string; color: string; size: number };

export default function HobbyIcon({ icon, color, size }: Props): ReactNode {
	// A newer release on another phone can sync an icon that this release does not offer.
	const name = HOBBY_ICONS.find((knownIcon) => knownIcon === icon) ?? "palette";
	return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} />;
}
