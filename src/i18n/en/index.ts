import { account } from "./account";
import { common } from "./common";
import { media } from "./media";
import { planner } from "./planner";
import { progress } from "./progress";
import { recording } from "./recording";
import { widget } from "./widget";

export const en = {
	...common,
	...planner,
	...account,
	...recording,
	...media,
	...progress,
	...widget,
};
