import type { WidgetService } from "@/services/widget";
import type { GetUserRuntime } from "./android/handleWidgetTask";

// The exports of deviceWidget.ios.ts and deviceWidget.android.ts. Metro bundles one of the two.

export function createWidgetService(): WidgetService;

/** Must be called at module scope of the entry file: Android runs the handler without the UI. */
export function registerWidgetHandler(getUserRuntime: GetUserRuntime): void;
