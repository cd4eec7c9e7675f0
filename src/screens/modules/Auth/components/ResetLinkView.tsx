import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import Button from "@/components/Button";
import FieldError from "@/components/FieldError";
import FormScreen from "@/components/form/FormScreen";
import { formatRequestError } from "@/i18n/formatRequestError";
import { getText } from "@/i18n/getText";
import { useTheme } from "@/theme/ThemeContext";
import { useResetLink } from "../hooks/useResetLink";
import NewPasswordForm from "./NewPasswordForm";

type Props = { token: string; onRequestNewLink: () => void };

export default function ResetLinkView({ token, onRequestNewLink }: Props): ReactNode {
	const { colors } = useTheme();
	const { link, retryCheck, invalidateLink } = useResetLink(token);
	const title = getText("auth.resetTitle");

	switch (link.status) {
		case "checking":
			return (
				<FormScreen title={title} message={getText("auth.checkingLink")}>
					<ActivityIndicator size="large" color={colors.primary} />
				</FormScreen>
			);
		case "checkFailed":
			return (
				<FormScreen title={title} message={getText("auth.linkCheckFailed")}>
					<FieldError message={formatRequestError(link.error)} />
					<Button label={getText("common.retry")} onPress={retryCheck} />
				</FormScreen>
			);
		case "invalid":
			return (
				<FormScreen
					title={getText("auth.linkInvalidTitle")}
					message={getText("auth.linkInvalidMessage")}
				>
					<Button label={getText("auth.requestNewLink")} onPress={onRequestNewLink} />
				</FormScreen>
			);
		case "valid":
			return (
				<FormScreen title={title} message={getText("auth.resetMessage", { email: link.email })}>
					<NewPasswordForm token={token} email={link.email} onTokenInvalid={invalidateLink} />
				</FormScreen>
			);
	}
}
