import type { Runtime } from "@/runtime/createRuntime";
import type { WidgetService } from "@/services/widget";

// The exports of deviceWidget.ios.ts and deviceWidget.android.ts. Metro bundles one of the two.

export function createWidgetService(): WidgetService;

/** Must be called at module scope of the entry file: Android runs the handler without the UI. */
export function registerWidgetHandler(runtime: Runtime): void;
