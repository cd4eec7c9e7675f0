import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { widgetsDirectory } from "expo-widgets";

/** The widget extension cannot read the app's assets, only the files of their app group. */
export function getSharedLogo(): File {
	return new File(widgetsDirectory, "logo.png");
}

export async function copySharedLogo(): Promise<void> {
	const asset = Asset.fromModule(require("../../../../assets/icons/logo.png"));
	await asset.downloadAsync();
	await new File(asset.localUri ?? asset.uri).copy(getSharedLogo());
}
