/** Returns the selection of `fields`, which keeps a table's internal columns out of responses. */
export function pickColumns<Table, Field extends keyof Table>(
	table: Table,
	fields: Field[],
): Pick<Table, Field> {
	return Object.fromEntries(fields.map((field) => [field, table[field]])) as Pick<Table, Field>;
}
