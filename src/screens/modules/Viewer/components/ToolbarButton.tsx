import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import AppText from "@/components/AppText";
import Icon, { type IconName } from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { SPACING } from "@/theme/metrics";

type Props = { icon: IconName; label: string; isDisabled?: boolean; onPress: () => void };

export default function ToolbarButton({ icon, label, isDisabled, onPress }: Props): ReactNode {
	return (
		<Touchable
			aria-label={label}
			disabled={isDisabled}
			onPress={() => onPress()}
			style={styles.button}
		>
			<Icon name={icon} size={24} color="text" />
			<AppText variant="caption" isCompact numberOfLines={1}>
				{label}
			</AppText>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACING.sm },
});
