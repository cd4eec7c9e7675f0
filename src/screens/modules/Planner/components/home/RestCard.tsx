import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import type { ButtonProps } from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import Card from "@/components/Card";
import Icon, { type IconName } from "@/components/Icon";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";

type Props = { icon: IconName; title: string; message: string; extraButton?: ButtonProps };

/** The card of a day on which nothing is planned. */
export default function RestCard({ icon, title, message, extraButton }: Props): ReactNode {
	const styles = useStyles();
	const navigation = useNavigation();
	const practiseButton = {
		label: getText("home.practiseAnyway"),
		onPress: () => navigation.navigate("ExtraSession"),
	};
	return (
		<Card style={styles.card}>
			<View style={styles.icon}>
				<Icon name={icon} size={30} color="primary" />
			</View>
			<View style={styles.text}>
				<AppText role="heading" variant="title" isCentered>
					{title}
				</AppText>
				<AppText variant="detail" color="textMuted" isCentered>
					{message}
				</AppText>
			</View>
			<ButtonRow buttons={extraButton ? [practiseButton, extraButton] : [practiseButton]} />
		</Card>
	);
}

const useStyles = createThemedStyles((colors) => ({
	card: { gap: SPACING.md, paddingTop: SPACING.lg },
	icon: {
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		width: 64,
		height: 64,
		borderRadius: RADIUS.full,
		backgroundColor: colors.primaryContainer,
	},
	text: { gap: 2 },
}));
