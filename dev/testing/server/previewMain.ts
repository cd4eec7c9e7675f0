import { registerPreviewCors } from "@dev/server/registerPreviewCors";
import { parseConfig } from "../../../server/src/config";
import { startServer } from "../../../server/src/startServer";

startServer({ config: parseConfig(process.env), registerPlugins: registerPreviewCors }).catch(
	(error) => console.error(error.message),
);
