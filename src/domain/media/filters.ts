/** A translucent layer of one `#RRGGBB` color. */
type Tint = { color: string; opacity: number };

/** Defines a filter for the live preview, for saved photos and for video playback. */
export type Filter = { isMonochrome: boolean; tint: Tint | null };

/** In the order of the camera's carousel. */
export const FILTER_IDS = ["original", "warm", "cool", "mono", "fade", "sepia", "dusk"] as const;

export type FilterId = (typeof FILTER_IDS)[number];

export const FILTERS: Record<FilterId, Filter> = {
	original: { isMonochrome: false, tint: null },
	warm: { isMonochrome: false, tint: { color: "#FF9A2E", opacity: 0.18 } },
	cool: { isMonochrome: false, tint: { color: "#2E86FF", opacity: 0.17 } },
	mono: { isMonochrome: true, tint: null },
	fade: { isMonochrome: false, tint: { color: "#E8E2D8", opacity: 0.26 } },
	sepia: { isMonochrome: true, tint: { color: "#B0702A", opacity: 0.28 } },
	dusk: { isMonochrome: false, tint: { color: "#5B1E78", opacity: 0.24 } },
};

/** A null `filterId`, or one from a newer release, is the original. */
export function getFilter(filterId: string | null): Filter {
	return FILTERS[FILTER_IDS.find((id) => id === filterId) ?? "original"];
}
