import { common } from "./common";
import { planner } from "./planner";

export const en = { ...common, ...planner };
