import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import HobbyBadge from "./HobbyBadge";
import ListRow from "./ListRow";

type Props = { hobby: Hobby; caption?: string; trailing?: ReactNode; onPress?: () => void };

export default function HobbyRow({ hobby, ...rowProps }: Props): ReactNode {
	return (
		<ListRow
			{...rowProps}
			title={hobby.name}
			leading={<HobbyBadge hobby={hobby} size={36} />}
			hasChevron={!rowProps.trailing}
		/>
	);
}
