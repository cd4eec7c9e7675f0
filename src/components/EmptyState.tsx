import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useScrollDivider } from "@/hooks/useScrollDivider";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";
import AppText from "./AppText";
import Button, { type ButtonProps } from "./Button";
import Icon, { type IconName } from "./Icon";

type Props = {
	icon?: IconName;
	illustration?: ReactNode;
	title: string;
	message: string;
	action?: ButtonProps;
};

export default function EmptyState({
	icon,
	illustration,
	title,
	message,
	action,
}: Props): ReactNode {
	const styles = useStyles();
	const dividerProps = useScrollDivider();
	return (
		<ScrollView {...dividerProps} contentContainerStyle={styles.content}>
			{icon && (
				<View style={styles.icon}>
					<Icon name={icon} size={42} color="primary" />
				</View>
			)}
			{illustration}
			<View style={styles.text}>
				<AppText role="heading" variant="title" isCentered>
					{title}
				</AppText>
				<AppText color="textMuted" isCentered>
					{message}
				</AppText>
			</View>
			{action && <Button {...action} />}
		</ScrollView>
	);
}

const useStyles = createThemedStyles((colors) => ({
	content: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.lg,
		padding: SPACING.lg,
	},
	icon: {
		padding: SPACING.lg,
		borderRadius: RADIUS.sheet,
		backgroundColor: colors.primaryContainer,
	},
	text: { alignSelf: "stretch", gap: SPACING.sm },
}));
