/** Records grouped by a key. An update copies only the groups that it changes. */
export type RecordIndex<T> = ReadonlyMap<string, readonly T[]>;

/** Returns the key of the group that holds `record`, or null to leave it out of the index. */
export type KeySelector<T> = (record: T) => string | null;

export type Replacement<T> = { previousRecords: readonly T[]; nextRecords: readonly T[] };

const EMPTY_GROUP: readonly never[] = [];

export function getGroup<T>(index: RecordIndex<T>, key: string): readonly T[] {
	return index.get(key) ?? EMPTY_GROUP;
}

export function listRecords<T>(index: RecordIndex<T>): T[] {
	return new Array<T>().concat(...index.values());
}

export function buildIndex<T>(records: readonly T[], getKey: KeySelector<T>): RecordIndex<T> {
	const index = new Map<string, T[]>();
	records.forEach((record) => {
		const key = getKey(record);
		if (key === null) {
			return;
		}
		const group = index.get(key);
		if (group) {
			group.push(record);
		} else {
			index.set(key, [record]);
		}
	});
	return index;
}

export function updateIndex<T>(
	index: RecordIndex<T>,
	{ previousRecords, nextRecords }: Replacement<T>,
	getKey: KeySelector<T>,
): RecordIndex<T> {
	const nextIndex = new Map(index);
	const removedRecords = new Set(previousRecords);
	for (const key of buildIndex(previousRecords, getKey).keys()) {
		nextIndex.set(
			key,
			getGroup(index, key).filter((record) => !removedRecords.has(record)),
		);
	}
	for (const [key, records] of buildIndex(nextRecords, getKey)) {
		nextIndex.set(key, getGroup(nextIndex, key).concat(records));
	}
	return nextIndex;
}

/** Lists the records of `index` that `otherIndex` lacks. It reads only the groups that differ. */
export function subtractIndex<T>(index: RecordIndex<T>, otherIndex: RecordIndex<T>): T[] {
	return [...index.keys()]
		.filter((key) => index.get(key) !== otherIndex.get(key))
		.flatMap((key) => {
			const otherRecords = new Set(getGroup(otherIndex, key));
			return getGroup(index, key).filter((record) => !otherRecords.has(record));
		});
}
