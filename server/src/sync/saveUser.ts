import { USER_GROUPS } from "@whittle/contract/merge/fieldGroups";
import { mergeFields } from "@whittle/contract/merge/mergeFields";
import type { User } from "@whittle/contract/records";
import type { UpdateAccountRequest } from "@whittle/contract/sync";
import { getAccount, updateUser } from "../users/repository";
import type { UserWrite } from "../users/userWrite";
import { getVersionedRecord, type RecordRequest } from "./recordRequest";

export async function saveUser(
	{ transaction, userId }: UserWrite,
	{ record, sentFields }: RecordRequest<UpdateAccountRequest>,
): Promise<User> {
	const { user } = await getAccount(transaction, userId);
	const incoming = getVersionedRecord(USER_GROUPS, user, {
		record: { ...user, ...record },
		sentFields,
	});
	const merged = mergeFields(USER_GROUPS, user, incoming);
	await updateUser(transaction, userId, merged);
	return merged;
}
