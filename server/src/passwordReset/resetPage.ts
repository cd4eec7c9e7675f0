import { buildResetPasswordUrl } from "@whittle/contract/links";

/** `buildResetPasswordUrl` percent-encodes `token`, so it cannot end the attribute. */
export function renderResetPage(token: string): string {
	return `<!doctype html>
<html lang="en">
<head>
	<meta charset="utf-8">
	<meta name="viewport" content="width=device-width, initial-scale=1">
	<meta name="robots" content="noindex">
	<link rel="icon" href="data:,">
	<title>Reset your password · Whittle</title>
	<style>
		:root { --background: #F3F2F7; --card: #FFFFFF; --text: #1D1B26; --muted: #625F70; --accent: #BE3D0E; --on-accent: #FFFFFF; }
		@media (prefers-color-scheme: dark) {
			:root { --background: #1D1C2C; --card: #2A283E; --text: #ECEBF5; --muted: #ABA8C4; --accent: #FF9566; --on-accent: #1D1C2C; }
		}
		body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: var(--background); color: var(--text); font: 17px/1.45 system-ui, sans-serif; }
		main { max-width: 340px; margin: 16px; padding: 32px 24px; border-radius: 16px; background: var(--card); text-align: center; }
		header { color: var(--accent); font-size: 20px; font-weight: 800; }
		h1 { margin: 16px 0 8px; font-size: 26px; line-height: 1.2; }
		p, small { display: block; margin: 0; color: var(--muted); }
		a { display: block; margin: 24px 0; padding: 14px; border-radius: 16px; background: var(--accent); color: var(--on-accent); font-weight: 600; text-decoration: none; }
		a:active { opacity: 0.7; }
	</style>
</head>
<body>
	<main>
		<header>Whittle</header>
		<h1>Reset your password</h1>
		<p>Continue in the app to choose a new one.</p>
		<a href="${buildResetPasswordUrl(token)}">Open Whittle</a>
		<small>Nothing happening? Open this page on the phone that has Whittle. The link works once, for one hour.</small>
	</main>
</body>
</html>`;
}
