import { registerRootComponent } from "expo";
import { createElement } from "react";
import { createRuntime } from "@/runtime/createRuntime";
import App from "../../App";
import { createPreviewServices } from "./services/createPreviewServices";
import "./preview.css";

const runtime = createRuntime(createPreviewServices());

registerRootComponent(() => createElement(App, { runtime }));
