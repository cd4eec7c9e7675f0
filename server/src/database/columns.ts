import type { Instant, TimeOfDay } from "@whittle/contract/primitives";
import { type SQL, sql } from "drizzle-orm";
import { customType, type PgColumn } from "drizzle-orm/pg-core";

const INSTANT_TYPE = "timestamp(3) with time zone";
const TIME_OF_DAY_TYPE = "time(0)";

export const instant = customType<{ data: Instant; driverData: string }>({
	dataType: () => INSTANT_TYPE,
	fromDriver: (value) => new Date(value).toISOString(),
});

export const timeOfDay = customType<{ data: TimeOfDay; driverData: string }>({
	dataType: () => TIME_OF_DAY_TYPE,
	fromDriver: (value) => value.slice(0, "HH:mm".length),
});

/** Returns `column` in the API's format, for a query whose result does not pass through `fromDriver`. */
export function formatColumn(column: PgColumn): SQL {
	switch (column.getSQLType()) {
		case INSTANT_TYPE:
			return sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
		case TIME_OF_DAY_TYPE:
			return sql`to_char(${column}, 'HH24:MI')`;
		default:
			return sql`${column}`;
	}
}
