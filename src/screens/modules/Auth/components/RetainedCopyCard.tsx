import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Card from "@/components/Card";
import FieldError from "@/components/FieldError";
import Icon from "@/components/Icon";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import type { LocalCopy } from "@/runtime/createLocalCopies";
import { ROW_GAP } from "@/theme/metrics";

type Props = { copy: LocalCopy };

export default function RetainedCopyCard({ copy }: Props): ReactNode {
	const { services, account } = useRuntime();
	const [hasRemovalFailed, setHasRemovalFailed] = useState(false);
	const owner = copy.email ?? getText("retainedCopy.unknownOwner");

	async function handleRemovePress(): Promise<void> {
		const isConfirmed = await services.requestConfirmation({
			title: getText("retainedCopy.confirmTitle"),
			message: getText("retainedCopy.confirmMessage", { owner }),
			confirmLabel: getText("retainedCopy.confirm"),
			cancelLabel: getText("common.cancel"),
		});
		if (isConfirmed) {
			await account.eraseRetainedCopy(copy.userId).catch((error) => {
				services.reportError(error);
				setHasRemovalFailed(true);
			});
		}
	}

	return (
		<Card style={styles.card}>
			<View style={styles.row}>
				<Icon name="phone-portrait-outline" color="primary" />
				<AppText variant="detail" style={styles.message}>
					{getText("retainedCopy.message", { owner })}
				</AppText>
			</View>
			{hasRemovalFailed && <FieldError message={getText("auth.errors.unexpected")} />}
			<Button
				variant="tonal"
				isCompact
				label={getText("retainedCopy.remove")}
				onPress={handleRemovePress}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: ROW_GAP },
	row: { flexDirection: "row", gap: ROW_GAP },
	message: { flex: 1 },
});
