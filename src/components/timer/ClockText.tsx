import type { ReactNode } from "react";
import AppText from "../AppText";

/** "00:00" and shorter text is drawn at the full size. */
const FULL_SIZE_LENGTH = 5;

type Props = { text: string; fontSize: number };

/** Large timer digits that shrink as the text grows, so that their width stays the same. */
export default function ClockText({ text, fontSize }: Props): ReactNode {
	const scale = Math.min(1, FULL_SIZE_LENGTH / text.length);
	return (
		<AppText
			role="timer"
			variant="timer"
			isCentered
			allowFontScaling={false}
			style={{ fontSize: fontSize * scale, lineHeight: fontSize * 1.2 }}
		>
			{text}
		</AppText>
	);
}
