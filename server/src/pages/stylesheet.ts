/** The colors and metrics are those of LOOK.md. */
export const STYLESHEET = `
:root {
	color-scheme: light dark;
	--background: #F3F2F7; --surface: #FFFFFF; --separator: #DDDBE6; --text: #1D1B26;
	--text-muted: #625F70; --primary: #BC3C0D; --on-primary: #FFFFFF; --error: #C0262D;
}
@media (prefers-color-scheme: dark) {
	:root {
		--background: #1D1C2C; --surface: #2A283E; --separator: #413E5C; --text: #ECEBF5;
		--text-muted: #ABA8C4; --primary: #FF9566; --on-primary: #1D1C2C; --error: #FF8A8A;
	}
}
* { box-sizing: border-box; margin: 0; }
body {
	display: flex; flex-direction: column; gap: 32px;
	max-width: 600px; min-height: 100dvh; margin: 0 auto; padding: 24px 16px 8px;
	background: var(--background); color: var(--text);
	font: 17px/1.45 system-ui, sans-serif; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; gap: 12px; font-size: 20px; font-weight: 700; }
header svg { width: 36px; }
main { display: flex; flex: 1; flex-direction: column; gap: 16px; }
footer { display: flex; gap: 24px; border-top: 1px solid var(--separator); font-size: 15px; }
footer a { padding: 12px 0; color: var(--text-muted); }
h1 { font-size: 34px; line-height: 1.15; letter-spacing: -0.5px; }
h2 { font-size: 18px; }
a { color: var(--primary); }
ul { display: grid; gap: 8px; padding-left: 20px; }
li::marker { color: var(--primary); }
section, form { display: grid; gap: 8px; padding: 20px; border-radius: 16px; background: var(--surface); }
form { gap: 16px; }
.summary, .note { color: var(--text-muted); }
.note { font-size: 15px; }
.error { color: var(--error); font-size: 15px; font-weight: 600; }
.field { display: grid; gap: 4px; font-size: 14px; font-weight: 600; }
.field input {
	width: 100%; min-height: 50px; padding: 12px; border: 1px solid var(--separator); border-radius: 12px;
	background: var(--background); color: inherit; font: 17px system-ui, sans-serif;
}
.checkbox { display: flex; align-items: center; gap: 12px; min-height: 44px; font-size: 15px; }
.checkbox input { flex: none; width: 22px; height: 22px; accent-color: var(--primary); }
.button {
	padding: 15px 24px; border: 0; border-radius: 16px; background: var(--primary); color: var(--on-primary);
	font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.6; }
.destructive { background: var(--error); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
`;
