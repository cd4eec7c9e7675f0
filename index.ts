import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { createDeviceServices } from "@/device/createDeviceServices";
import { registerDailyTask } from "@/device/registerDailyTask";
import { registerWidgetHandler } from "@/device/widget/deviceWidget";
import { createRuntime } from "@/runtime/createRuntime";
import { runDailyTask } from "@/runtime/runDailyTask";
import App from "./App";

const runtime = createRuntime(createDeviceServices());

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { runtime }));
registerWidgetHandler(runtime);
registerDailyTask(() => runDailyTask(runtime), runtime.services.reportError);
