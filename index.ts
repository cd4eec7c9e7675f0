import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { createRuntime } from "@/runtime/createRuntime";
import { createDeviceServices } from "@/services/device/createDeviceServices";
import App from "./App";

const runtime = createRuntime(createDeviceServices());

void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { runtime }));
