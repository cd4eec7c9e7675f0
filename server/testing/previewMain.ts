import { registerPreviewCors } from "../../dev/server/registerPreviewCors";
import { parseConfig } from "../src/config";
import { startServer } from "../src/startServer";

startServer({ config: parseConfig(process.env), registerPlugins: registerPreviewCors }).catch(
	(error) => console.error(error.message),
);
