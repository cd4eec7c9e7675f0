import { DELETE_ACCOUNT_PATH, PRIVACY_PATH } from "@whittle/contract/links";
import type { FastifyReply } from "fastify";
import escape from "lodash/escape";
import { STYLESHEET } from "./stylesheet";

/** The builder of a page escapes each value that it puts into `bodyHtml`. */
export type Page = { title: string; bodyHtml: string };

/** Helmet's defaults, less the directive that would break a form on a server without TLS. */
export const PAGE_ROUTE_OPTIONS = {
	helmet: { contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } },
};

const LOGO_SVG = `<svg viewBox="0 0 100 100" aria-hidden="true">
	<rect width="100" height="100" rx="24" fill="#BE3D0E"/>
	<path fill="none" stroke="#FFE9D6" stroke-width="6" stroke-linecap="round" d="M45.3 50c-.4 4.6 8.5 4.6 8.5-2.7 0-11.5-19-10.3-19 3.7 0 18.3 29.8 17.5 29.8-3.9 0-26-40.7-24.5-40.7 3.7 0 12.5 10 24 25.1 24h31"/>
</svg>`;

/** The links are relative, so that they also work when PUBLIC_URL has a path. */
export function sendPage(reply: FastifyReply, { title, bodyHtml }: Page): FastifyReply {
	return reply.type("text/html; charset=utf-8").send(`<!doctype html>
<html lang="en">
<head>
	<meta charset="utf-8">
	<meta name="viewport" content="width=device-width, initial-scale=1">
	<meta name="robots" content="noindex">
	<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO_SVG)}">
	<title>${escape(title)} · Whittle</title>
	<style>${STYLESHEET}</style>
</head>
<body>
	<header>${LOGO_SVG}Whittle</header>
	<main>
		<h1>${escape(title)}</h1>
		${bodyHtml}
	</main>
	<footer>
		<a href="${PRIVACY_PATH}">Privacy</a>
		<a href="${DELETE_ACCOUNT_PATH}">Delete account</a>
	</footer>
</body>
</html>`);
}
