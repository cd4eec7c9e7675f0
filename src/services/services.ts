import type { AccountServices } from "./account";
import type { AmbientOutput } from "./audio";
import type { MediaServices } from "./media";
import type { NotificationService } from "./notifications";
import type { SystemServices } from "./system";
import type { WidgetService } from "./widget";

/** The device capabilities that an entry point passes to the app. */
export type Services = SystemServices &
	AccountServices &
	MediaServices & {
		ambientOutput: AmbientOutput;
		notifications: NotificationService;
		widget: WidgetService;
	};
