import { createMailTransport } from "./mailTransport";

test.each([
	["smtp://user:password@mail.example:587", true],
	["smtp://mail.example?requireTLS=false", true],
	["smtp://192.0.2.1", true],
	["smtp://localhost.mail.example", true],
	["smtp://127.0.0.1.mail.example", true],
	["smtp://localhost:25", false],
	["smtp://127.0.0.1:1025", false],
	["smtp://[::1]", false],
])("the transport for %s has requireTLS %s", (smtpUrl, requireTLS) => {
	expect(createMailTransport(smtpUrl).options).toMatchObject({ requireTLS });
});
