import { buildResetPasswordUrl } from "@whittle/contract/links";
import { buildSessionUrl, parseLink } from "./links";

test.each([
	[buildSessionUrl("abc"), { target: "session", sessionId: "abc" }],
	[buildResetPasswordUrl("a+b/c="), { target: "resetPassword", token: "a+b/c=" }],
	["whittle:///camera/", { target: "camera" }],
	["whittle://session", null],
	["whittle://expo-development-client/?url=x", null],
	["https://example.com/camera", null],
])("parses %s", (url, expected) => {
	expect(parseLink(url)).toEqual(expected);
});
