import type { ReactNode } from "react";
import type { PasswordResetScreenProps } from "@/types/navigation";
import ResetLinkView from "../components/ResetLinkView";

export default function SetNewPasswordScreen({
	navigation,
	route,
}: PasswordResetScreenProps<"SetNewPassword">): ReactNode {
	const { token } = route.params;
	// A second link changes the params of the open screen, and must not inherit its state.
	return (
		<ResetLinkView
			key={token}
			token={token}
			onRequestNewLink={() => navigation.replace("ForgotPassword")}
		/>
	);
}
