/** Must equal WIDGET_NAME in plugins/widgetPlugins.js. */
export const WIDGET_NAME = "PlanWidget";
