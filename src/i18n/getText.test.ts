import { getText } from "./getText";

test("selects the plural form by count", () => {
	expect([0, 1, 2].map((count) => getText("session.count", { count }))).toEqual([
		"0 sessions",
		"1 session",
		"2 sessions",
	]);
});

test("leaves placeholders and replacement patterns in a user's text unchanged", () => {
	expect(getText("sessionActions.moved", { name: "%{date} $&", date: "Tue" })).toBe(
		"%{date} $& moved to Tue",
	);
});
