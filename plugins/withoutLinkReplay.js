const { withMainActivity } = require("expo/config-plugins");
const { insertCode } = require("./insertCode");

/** A new link to a restored activity arrives through onNewIntent, so it still opens. */
const CLEAR_LINK = `
    val isFromRecents =
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromRecents || savedInstanceState != null) {
      intent.data = null
    }`;

/**
 * Android restores a killed activity with the intent that first launched it, and expo-linking
 * reports that intent's link again. JavaScript cannot read the flags that identify a restore.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutLinkReplay(config) {
	return withMainActivity(config, (activityConfig) => {
		const { modResults } = activityConfig;
		modResults.contents = insertCode(modResults.contents, {
			tag: "link-replay",
			after: /override fun onCreate\(/,
			code: CLEAR_LINK,
		});
		return activityConfig;
	});
};
