import helmet from "@fastify/helmet";
import { API_VERSION, API_VERSION_HEADER } from "@whittle/contract/api";
import Fastify, { type FastifyInstance, LogController } from "fastify";
import { deletionPageRoutes } from "./account/deletionPageRoutes";
import { accountRoutes } from "./account/routes";
import { registerRateLimit } from "./auth/rateLimit";
import { authRoutes } from "./auth/routes";
import type { Config } from "./config";
import { type DatabasePool, openDatabase } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { healthRoutes } from "./health/routes";
import { handleError, handleUnknownRoute } from "./http/errorHandlers";
import { LOG_SERIALIZERS } from "./http/logSerializers";
import { enforceMinimumBodyRate } from "./http/minimumBodyRate";
import { compileValidator } from "./http/validation";
import { scheduleOrphanedFileDeletion } from "./media/deleteOrphanedFiles";
import { mediaRoutes } from "./media/routes";
import { createMediaStorage, type MediaStorage } from "./media/storage";
import { passwordRoutes } from "./password/routes";
import { privacyRoutes } from "./privacy/routes";
import type { PushGateway } from "./push/PushGateway";
import { syncRoutes } from "./sync/routes";

const SOCKET_IDLE_TIMEOUT_MS = 120_000;

const RESPONSE_HEADERS = {
	[API_VERSION_HEADER]: API_VERSION,
	// A response in the phone's HTTP cache would outlive a sign-out.
	"cache-control": "no-store",
};

declare module "fastify" {
	interface FastifyInstance {
		config: Config;
		database: DatabasePool;
		storage: MediaStorage;
	}
}

export type AppOptions = {
	config: Config;
	pushGateway?: PushGateway;
	/** Defaults to standard output. */
	logStream?: { write: (line: string) => void };
	/** Called before the routes are registered, so that its hooks apply to all of them. */
	registerPlugins?: (app: FastifyInstance) => void;
};

export function buildApp(options: AppOptions): FastifyInstance {
	const { config, pushGateway, logStream, registerPlugins } = options;
	const app = Fastify({
		logger: { level: config.LOG_LEVEL, serializers: LOG_SERIALIZERS, stream: logStream },
		logController: new LogController({ disableRequestLogging: true }),
		trustProxy: config.TRUSTED_PROXIES,
		connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
		// A malformed URL skips the onRequest hook, so nothing would limit the rest of its body.
		frameworkErrors: (error, request, reply) =>
			handleError(error, request, reply.headers({ ...RESPONSE_HEADERS, connection: "close" })),
		return503OnClosing: false,
	});

	app.decorate("config", config);
	app.decorate("database", openDatabase(config.DATABASE_URL, app.log));
	app.decorate("storage", createMediaStorage(config.MEDIA_DIRECTORY));
	app.decorateRequest("userId", "");
	app.addHook("onReady", async () => {
		await migrateDatabase(config.DATABASE_URL, app.log);
		await app.storage.initialize();
	});
	app.addHook("onClose", () => app.database.$client.end());
	scheduleOrphanedFileDeletion(app);

	app.addHook("onRequest", async (request, reply) => {
		enforceMinimumBodyRate(request);
		reply.headers(RESPONSE_HEADERS);
	});
	app.setValidatorCompiler(compileValidator);
	app.setErrorHandler(handleError);
	app.setNotFoundHandler(handleUnknownRoute);
	// The routes whose response a browser can render enable it: the pages and downloads.
	app.register(helmet, { global: false });
	registerRateLimit(app);
	registerPlugins?.(app);

	app.register(healthRoutes);
	app.register(authRoutes);
	app.register(passwordRoutes, { pushGateway });
	app.register(accountRoutes);
	app.register(deletionPageRoutes);
	app.register(privacyRoutes);
	app.register(mediaRoutes);
	app.register(syncRoutes);
	return app;
}
