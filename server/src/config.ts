import path from "node:path";
import { z } from "zod";
import { formatIssues } from "./http/validation";

const addressListSchema = z
	.string()
	.transform((list) => list.split(/[\s,]+/).filter(Boolean))
	.pipe(
		z.array(
			z.union(
				[z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
				"must be an IP address or a CIDR range",
			),
		),
	);

const configSchema = z.object({
	DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a postgres:// URL"),
	SMTP_URL: z.string().pipe(z.url({ protocol: /^smtps?$/, error: "must be an smtp(s):// URL" })),
	MAIL_FROM: z.string().includes("@", "must contain an e-mail address"),
	CONTACT_EMAIL: z.email("must be an e-mail address").optional(),
	MEDIA_DIRECTORY: z
		.string()
		.min(1)
		.transform((directory) => path.resolve(directory)),
	PUBLIC_URL: z
		.string()
		.pipe(z.url({ protocol: /^https?$/, error: "must be an http(s):// URL" }))
		.transform((url) => url.replace(/\/$/, "")),
	HOST: z.string().min(1).default("127.0.0.1"),
	PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
	TRUSTED_PROXIES: addressListSchema.default([]),
	AUTH_REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(10),
	MEDIA_QUOTA_BYTES: z.coerce
		.number()
		.int()
		.positive()
		.default(50 * 1024 ** 3),
	LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
});

export type Config = z.infer<typeof configSchema>;

/** Throws a one-line error that names each invalid variable, but not its value. */
export function parseConfig(environment: Record<string, unknown>): Config {
	const result = configSchema.safeParse(environment, {
		error: (issue) => (issue.input === undefined ? "must be set" : undefined),
	});
	if (!result.success) {
		throw new Error(`Invalid configuration: ${formatIssues(result.error)}`);
	}
	return result.data;
}
