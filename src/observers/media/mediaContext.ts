import type { Services } from "@/services/services";
import type { UserStore } from "@/store/userStore";
import type { SendAuthorized } from "../sync/createAuthorizedSender";

export type MediaContext = { store: UserStore; services: Services; sendAuthorized: SendAuthorized };
