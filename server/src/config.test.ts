import { parseConfig } from "./config";

const REQUIRED_SETTINGS = {
	DATABASE_URL: "postgres://whittle@localhost/whittle",
	SMTP_URL: "smtps://mail.example",
	MAIL_FROM: "no-reply@whittle.example",
	MEDIA_DIRECTORY: "media",
	PUBLIC_URL: "https://whittle.example/",
};

test("listens on loopback and trusts no proxy by default", () => {
	expect(parseConfig(REQUIRED_SETTINGS)).toMatchObject({ HOST: "127.0.0.1", TRUSTED_PROXIES: [] });
});

test("removes the trailing slash of PUBLIC_URL", () => {
	expect(parseConfig(REQUIRED_SETTINGS).PUBLIC_URL).toBe("https://whittle.example");
});

test("names all missing variables in one line", () => {
	const settings = { ...REQUIRED_SETTINGS, SMTP_URL: undefined, MAIL_FROM: undefined };

	expect(() => parseConfig(settings)).toThrow(
		new Error("Invalid configuration: SMTP_URL: must be set; MAIL_FROM: must be set"),
	);
});

test.each([
	"DATABASE_URL",
	"SMTP_URL",
	"CONTACT_EMAIL",
	"PUBLIC_URL",
	"PORT",
	"TRUSTED_PROXIES",
	"MEDIA_QUOTA_BYTES",
])("names an invalid %s without its value", (name) => {
	const parseSettings = () => parseConfig({ ...REQUIRED_SETTINGS, [name]: "secret" });

	expect(parseSettings).toThrow(name);
	expect(parseSettings).not.toThrow("secret");
});
