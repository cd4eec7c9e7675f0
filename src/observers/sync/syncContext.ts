import type { Api } from "@/services/account";
import type { UserStore } from "@/store/userStore";
import type { SendAuthorized } from "./createAuthorizedSender";

export type SyncContext = { store: UserStore; api: Api; sendAuthorized: SendAuthorized };
