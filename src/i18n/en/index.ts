import { account } from "./account";
import { common } from "./common";
import { planner } from "./planner";

export const en = { ...common, ...planner, ...account };
