import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createRuntime } from "@/runtime/createRuntime";
import App from "../../App";
import { emulateFontScale } from "./emulateFontScale";
import { createPreviewServices } from "./services/createPreviewServices";
import "./preview.css";

emulateFontScale();

void createPreviewServices().then((services) => {
	const runtime = createRuntime(services);
	registerRootComponent(() => createElement(App, { runtime }));
});
