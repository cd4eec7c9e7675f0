import { type Hobby, hobbySchema } from "@whittle/contract/records";
import { weakMapMemoize } from "reselect";
import type { Database } from "../database/connection";
import { pickColumns } from "../database/pickColumns";
import {
	createUpsert,
	matchPrimaryKey,
	matchRevisionRange,
	type RevisionRange,
} from "../sync/recordQueries";
import type { UserWrite } from "../sync/userWrite";
import { hobbies } from "./tables";

const hobbyColumns = pickColumns(hobbies, hobbySchema.keyof().options);

const prepareFind = weakMapMemoize((database: Database) =>
	database.select(hobbyColumns).from(hobbies).where(matchPrimaryKey(hobbies)).prepare("find_hobby"),
);

export const upsertHobby = createUpsert<Hobby>(hobbies);

export async function findHobby(
	{ transaction, userId }: UserWrite,
	id: string,
): Promise<Hobby | undefined> {
	const [hobby] = await prepareFind(transaction).execute({ userId, id });
	return hobby;
}

export function listHobbies(database: Database, range: RevisionRange): Promise<Hobby[]> {
	return database.select(hobbyColumns).from(hobbies).where(matchRevisionRange(hobbies, range));
}
