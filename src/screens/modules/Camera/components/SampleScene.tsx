import { memo, type ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";

/** A vase on a table, which shows what each filter does. */
function SampleScene(): ReactNode {
	return (
		<Svg width="100%" height="100%" viewBox="0 0 52 52">
			<Rect width={52} height={52} fill="#DCD6CB" />
			<Rect y={38} width={52} height={14} fill="#8A6A4B" />
			<Path
				d="M26 19C21 15 19 11 19 6C24 8 26 12 26 16C27 11 30 8 35 8C34 13 31 17 26 19Z"
				fill="#4E8A4A"
			/>
			<Path d="M21 18H31L30 22C39 26 38 38 32 43H20C14 38 13 26 22 22Z" fill="#B5542D" />
		</Svg>
	);
}

export default memo(SampleScene);
