/** What an account stores on the server. */
const COLLECTED_DATA_TYPES = [
	"EmailAddress",
	"UserID",
	"PhotosorVideos",
	"AudioData",
	"OtherUserContent",
];

/** Apple's reason codes for the user defaults of the app itself, and for those of its app group. */
const USER_DEFAULTS_REASONS = ["CA92.1", "1C8F.1"];

/** `pod install` adds the libraries' own declarations to it. */
const appPrivacyManifest = {
	NSPrivacyTracking: false,
	NSPrivacyAccessedAPITypes: [
		{
			NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
			NSPrivacyAccessedAPITypeReasons: USER_DEFAULTS_REASONS,
		},
	],
	NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((type) => ({
		NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
		NSPrivacyCollectedDataTypeLinked: true,
		NSPrivacyCollectedDataTypeTracking: false,
		NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
	})),
};

module.exports = { appPrivacyManifest };
