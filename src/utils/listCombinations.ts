/** Lists every choice of `count` of `items`, each in the order of `items`. */
export function listCombinations<T>(items: readonly T[], count: number): T[][] {
	if (count === 0) {
		return [[]];
	}
	return items.flatMap((item, index) =>
		listCombinations(items.slice(index + 1), count - 1).map((laterItems) => [item, ...laterItems]),
	);
}
