import type { ReactNode } from "react";
import { getText } from "@/i18n/getText";
import AppText from "../AppText";
import Card from "../Card";
import Sheet from "./Sheet";

export default function MissingSessionSheet(): ReactNode {
	return (
		<Sheet title={getText("session.missingTitle")}>
			<Card>
				<AppText color="textMuted">{getText("session.missingMessage")}</AppText>
			</Card>
		</Sheet>
	);
}
