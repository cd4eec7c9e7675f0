import { account } from "./account";
import { common } from "./common";
import { focus } from "./focus";
import { hobbyEditor } from "./hobbyEditor";
import { journal } from "./journal";
import { media } from "./media";
import { notifications } from "./notifications";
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
	...journal,
	...hobbyEditor,
	...focus,
	...notifications,
	...widget,
};
