/** Calls `create` once per key, and keeps the result for as long as the key is referenced. */
export function memoize<Key extends object, Value>(
	create: (key: Key) => Value,
): (key: Key) => Value {
	const values = new WeakMap<Key, Value>();
	return (key) => {
		const value = values.get(key) ?? create(key);
		values.set(key, value);
		return value;
	};
}
