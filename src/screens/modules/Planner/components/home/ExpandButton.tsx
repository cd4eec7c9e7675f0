import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ButtonVariant } from "@/components/buttonVariants";
import IconButton from "@/components/IconButton";
import { getText } from "@/i18n/getText";
import type { AgendaEntry } from "@/store/selectors/homeSelectors";
import { RADIUS } from "@/theme/metrics";
import { formatEntryName } from "../../utils/formatEntry";

type Props = {
	entry: AgendaEntry;
	variant: ButtonVariant;
	isExpanded: boolean;
	onToggle: (sessionId: string) => void;
};

export default function ExpandButton({ entry, variant, isExpanded, onToggle }: Props): ReactNode {
	return (
		<IconButton
			icon={isExpanded ? "chevron-up" : "chevron-down"}
			variant={variant}
			label={getText("home.actions", { session: formatEntryName(entry) })}
			aria-expanded={isExpanded}
			onPress={() => onToggle(entry.session.id)}
			style={styles.button}
		/>
	);
}

const styles = StyleSheet.create({
	button: { borderRadius: RADIUS.field },
});
