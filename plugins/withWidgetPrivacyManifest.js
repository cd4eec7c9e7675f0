const { copyFileSync } = require("node:fs");
const path = require("node:path");
const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const TARGET_NAME = "ExpoWidgetsTarget";
const FILE_NAME = "PrivacyInfo.xcprivacy";

/**
 * Declares that the widget extension reads its timeline from the app group's user defaults. It must
 * be listed before expo-widgets, which creates the target, because the last listed mod runs first.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withWidgetPrivacyManifest(config) {
	return withXcodeProject(config, (projectConfig) => {
		const { modResults: project, modRequest } = projectConfig;
		copyFileSync(
			path.join(__dirname, "widget.xcprivacy"),
			path.join(modRequest.platformProjectRoot, TARGET_NAME, FILE_NAME),
		);

		const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
		if (!target.buildPhases.some(({ comment }) => comment === "Resources")) {
			project.addBuildPhase([], "PBXResourcesBuildPhase", "Resources", targetUuid);
		}
		IOSConfig.XcodeUtils.addResourceFileToGroup({
			project,
			targetUuid,
			groupName: TARGET_NAME,
			filepath: FILE_NAME,
			isBuildFile: true,
		});
		return projectConfig;
	});
};
