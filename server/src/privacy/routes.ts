import { PRIVACY_PATH } from "@whittle/contract/links";
import type { FastifyPluginAsync } from "fastify";
import { renderContactLink } from "../pages/renderContactLink";
import { PAGE_ROUTE_OPTIONS, sendPage } from "../pages/sendPage";
import { buildPrivacyPage } from "./privacyPage";

export const privacyRoutes: FastifyPluginAsync = async (app) => {
	const page = buildPrivacyPage(new URL(app.config.PUBLIC_URL).host, renderContactLink(app.config));

	app.get(`/${PRIVACY_PATH}`, PAGE_ROUTE_OPTIONS, (_request, reply) => sendPage(reply, page));
};
