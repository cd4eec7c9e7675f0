import { type TimeOff, timeOffSchema } from "@whittle/contract/records";
import { createRepository } from "../records/createRepository";
import { timeOff } from "./tables";

export const timeOffRepository = createRepository<TimeOff>(timeOff, timeOffSchema.keyof().options);
