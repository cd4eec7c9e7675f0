const { withAppDelegate } = require("expo/config-plugins");
const { insertCode } = require("./insertCode");

const EXCLUDE_DOCUMENTS = `
    do {
      var documentsUrl = URL.documentsDirectory
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Excluding Documents from backups failed: %@", error.localizedDescription)
    }`;

/**
 * Excludes Documents, which holds the media, from iCloud backups, as AsyncStorage excludes the
 * store. The account is the backup. expo-file-system has no API for this attribute.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutMediaBackup(config) {
	return withAppDelegate(config, (delegateConfig) => {
		const { modResults } = delegateConfig;
		modResults.contents = insertCode(modResults.contents, {
			tag: "media-backup",
			after: /reactNativeFactory = factory/,
			code: EXCLUDE_DOCUMENTS,
		});
		return delegateConfig;
	});
};
