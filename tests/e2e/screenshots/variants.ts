const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const NARROW_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 20, bottom: 0 } };

export const VARIANTS = [
	{ name: "light", colorScheme: "light", fontScale: 1, ...REGULAR_PHONE },
	{ name: "dark", colorScheme: "dark", fontScale: 1, ...REGULAR_PHONE },
	{ name: "320pt", colorScheme: "light", fontScale: 1, ...NARROW_PHONE },
	{ name: "large-text", colorScheme: "light", fontScale: 1.5, ...REGULAR_PHONE },
] as const;

export type Variant = (typeof VARIANTS)[number];
