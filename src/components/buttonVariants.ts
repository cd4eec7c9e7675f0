import type { ColorName } from "@/theme/colors";

export const BUTTON_VARIANTS = {
	primary: { background: "primary", foreground: "onPrimary" },
	accent: { background: "primaryContainer", foreground: "primary" },
	tonal: { background: "fill", foreground: "text" },
	tonalAccent: { background: "fill", foreground: "primary" },
	surface: { background: "surface", foreground: "text" },
	inverse: { background: "text", foreground: "background" },
	destructive: { background: "error", foreground: "onPrimary" },
	plain: { background: null, foreground: "primary" },
	muted: { background: null, foreground: "textMuted" },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
