import type { UpdateAccountRequest } from "@whittle/contract/api";
import type { User } from "@whittle/contract/records";
import { sortByLatest } from "../sync/timestamps";

export function mergeUser(stored: User, incoming: UpdateAccountRequest): User {
	const [latest] = sortByLatest("updatedAt", stored, { ...stored, ...incoming });
	return latest;
}
