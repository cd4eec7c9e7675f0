import type { ReactNode } from "react";
import { SvgXml } from "react-native-svg";
import { getHobbyIconSvg } from "@/theme/hobbyIcons";

type Props = { icon: string; color: string; size: number };

export default function HobbyIcon({ icon, color, size }: Props): ReactNode {
	return (
		<SvgXml aria-hidden xml={getHobbyIconSvg(icon)} width={size} height={size} color={color} />
	);
}
