import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, use } from "react";
import { UserRuntimeContext } from "@/hooks/useUserStore";
import ReplacedDurationBanner from "./ReplacedDurationBanner";
import StorageBanner from "./StorageBanner";
import ToastView from "./ToastView";

/** Each screen renders this, because on iOS a modal covers whatever the app's root view draws. */
export default function Notices(): ReactNode {
	const isFocused = useIsFocused();
	const isSignedIn = use(UserRuntimeContext) !== null;
	if (!isFocused || !isSignedIn) {
		return null;
	}
	return (
		<>
			<ToastView />
			<StorageBanner />
			<ReplacedDurationBanner />
		</>
	);
}
