import type { Instant, TimeOfDay } from "@whittle/contract/primitives";
import { customType } from "drizzle-orm/pg-core";

export const instant = customType<{ data: Instant; driverData: string }>({
	dataType: () => "timestamp(3) with time zone",
	fromDriver: (value) => new Date(value).toISOString(),
});

export const timeOfDay = customType<{ data: TimeOfDay; driverData: string }>({
	dataType: () => "time(0)",
	fromDriver: (value) => value.slice(0, "HH:mm".length),
});
