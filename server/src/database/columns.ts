import type { Instant, TimeOfDay } from "@whittle/contract/primitives";
import { customType } from "drizzle-orm/pg-core";

export const instant = customType<{ data: Instant; driverData: string }>({
	dataType: () => "timestamp(3) with time zone",
	// PostgreSQL prints "2027-03-01 07:00:00.5+00". Slicing is cheaper than parsing a Date.
	fromDriver: (value) =>
		`${value.slice(0, 10)}T${value.slice(11, 19)}.${value.slice(20, -3).padEnd(3, "0")}Z`,
});

export const timeOfDay = customType<{ data: TimeOfDay; driverData: string }>({
	dataType: () => "time(0)",
	fromDriver: (value) => value.slice(0, "HH:mm".length),
});
