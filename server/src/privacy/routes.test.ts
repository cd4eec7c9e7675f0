import { setUpTestApp } from "@dev/testing/server/setUpTestApp";

describe.each([
	["CONTACT_EMAIL", { CONTACT_EMAIL: "privacy@whittle.example" }, "privacy@whittle.example"],
	["MAIL_FROM only", { MAIL_FROM: "Whittle <hello@whittle.example>" }, "hello@whittle.example"],
])("with %s", (_description, settings, expectedAddress) => {
	const server = setUpTestApp({ settings });

	test("the privacy statement links to the operator's address", async () => {
		const { body } = await server.api.sendRequest("GET", "/privacy");

		expect(body.toString()).toContain(`href="mailto:${expectedAddress}"`);
	});
});
