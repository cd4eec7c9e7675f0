import type { Instant, TimeOfDay } from "@whittle/contract/primitives";
import { type SQL, sql } from "drizzle-orm";
import { customType, type PgColumn } from "drizzle-orm/pg-core";
import { map } from "lodash";

const INSTANT_TYPE = "timestamp(3) with time zone";
const TIME_OF_DAY_TYPE = "time(0)";

// Read columns of these two types through buildRecordJson. The driver returns PostgreSQL's format.
export const instant = customType<{ data: Instant }>({ dataType: () => INSTANT_TYPE });
export const timeOfDay = customType<{ data: TimeOfDay }>({ dataType: () => TIME_OF_DAY_TYPE });

/** Returns an expression for a JSON object with the fields of `columns`, in the API's formats. */
export function buildRecordJson<T>(columns: Record<string, PgColumn>): SQL<T> {
	const fields = map(
		columns,
		(column, field) => sql`${formatColumn(column)} AS ${sql.identifier(field)}`,
	);
	return sql<T>`(SELECT to_json(record) FROM (SELECT ${sql.join(fields, sql`, `)}) AS record)`;
}

function formatColumn(column: PgColumn): SQL {
	switch (column.getSQLType()) {
		case INSTANT_TYPE:
			return sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
		case TIME_OF_DAY_TYPE:
			return sql`to_char(${column}, 'HH24:MI')`;
		default:
			return sql`${column}`;
	}
}
