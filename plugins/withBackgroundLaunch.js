const { withAppDelegate } = require("expo/config-plugins");
const { insertCode } = require("./insertCode");

/**
 * A foreground launch has connected its scene within the delay. A scene that connects later reuses
 * the host. In a debug build the development client chooses the bundle, so it must start the host.
 */
const START_HOST = `
#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if application.connectedScenes.isEmpty {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: launchOptions,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration.default())
      }
    }
#endif`;

/**
 * Runs the JavaScript bundle when iOS launches the app for the daily task. Expo starts it only when
 * a scene connects, and a background launch has no scene.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withBackgroundLaunch(config) {
	return withAppDelegate(config, (delegateConfig) => {
		const { modResults } = delegateConfig;
		modResults.contents = insertCode(modResults.contents, {
			tag: "background-launch",
			after: /reactNativeFactory = factory/,
			code: START_HOST,
		});
		return delegateConfig;
	});
};
