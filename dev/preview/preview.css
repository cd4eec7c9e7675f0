body {
	background: #d9d7e0;
}

/* The app is laid out for a phone's width. */
#root {
	max-width: 430px;
	margin: 0 auto;
	overflow: hidden;
}

/* A phone draws no focus ring. Text fields show their own. */
input,
textarea {
	outline: none;
}

/* react-native-web ignores a switch's thumbColor while the switch is on. */
div:has(+ input[role="switch"]) {
	background-color: #ffffff !important;
}

/* emulateFontScale.ts sets the attribute and the variables. */
[data-scaled] {
	font-size: var(--font-size) !important;
	line-height: var(--line-height) !important;
}
