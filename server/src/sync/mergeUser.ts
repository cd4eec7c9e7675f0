import type { User } from "@whittle/contract/records";
import type { UpdateAccountRequest } from "@whittle/contract/sync";
import { sortByLatest } from "./timestamps";

export function mergeUser(stored: User, incoming: UpdateAccountRequest): User {
	const [latest] = sortByLatest("updatedAt", stored, { ...stored, ...incoming });
	return latest;
}
