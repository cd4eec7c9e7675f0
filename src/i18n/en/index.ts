import { account } from "./account";
import { common } from "./common";
import { media } from "./media";
import { planner } from "./planner";
import { recording } from "./recording";

export const en = { ...common, ...planner, ...account, ...recording, ...media };
