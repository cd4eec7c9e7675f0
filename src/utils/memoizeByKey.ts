/** Memoizes a function of one string. Without a JIT, a hit in lodash's cache costs five times as much. */
export function memoizeByKey<Value>(calculate: (key: string) => Value): (key: string) => Value {
	const valuesByKey = new Map<string, Value>();
	return (key) => {
		let value = valuesByKey.get(key);
		if (value === undefined) {
			value = calculate(key);
			valuesByKey.set(key, value);
		}
		return value;
	};
}
