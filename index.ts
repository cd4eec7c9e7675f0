import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { createRuntime } from "@/runtime/createRuntime";
import { runDailyTask } from "@/runtime/runDailyTask";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import { registerDailyTask } from "@/services/device/registerDailyTask";
import { registerWidgetHandler } from "@/services/device/widget/deviceWidget";
import App from "./App";

const runtime = createRuntime(createDeviceServices());

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { runtime }));
registerWidgetHandler(runtime.account.restoreAccount);
registerDailyTask(() => runDailyTask(runtime));
