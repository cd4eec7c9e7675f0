import sumBy from "lodash/sumBy";
import { useState } from "react";
import type { MonthSection } from "@/store/selectors/monthSelectors";

const PAGE_SIZE = 30;

type Pagination = {
	minItemCount: number;
	loadNextPage: (loadedSections: readonly MonthSection<unknown>[]) => void;
	resetPagination: () => void;
};

/** Holds the number of items that a list of months has requested so far. */
export function usePagination(): Pagination {
	const [minItemCount, setMinItemCount] = useState(PAGE_SIZE);
	return {
		minItemCount,
		loadNextPage: (loadedSections) =>
			setMinItemCount(sumBy(loadedSections, ({ data }) => data.length) + PAGE_SIZE),
		resetPagination: () => setMinItemCount(PAGE_SIZE),
	};
}
