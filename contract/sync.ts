import { z } from "zod";
import { errorResponseSchema, type ErrorResponse } from "./api";
import { MAX_BATCH_SIZE, MAX_MERGED_NOTE_LENGTH, MAX_NOTE_LENGTH } from "./limits";
import { countCharacters, idSchema, textSchema } from "./primitives";
import {
	type Hobby,
	hobbySchema,
	type Media,
	mediaSchema,
	type Session,
	sessionSchema,
	type TimeOff,
	timeOffSchema,
	userSchema,
} from "./records";

export type RecordsByCollection = {
	hobbies: Hobby;
	timeOff: TimeOff;
	sessions: Session;
	media: Media;
};
export type Collection = keyof RecordsByCollection;

export const COLLECTION_PATHS: Record<Collection, string> = {
	hobbies: "/hobbies",
	timeOff: "/time-off",
	sessions: "/sessions",
	media: "/media",
};

/** Identifies a phone, with the highest revision that the server has reported to it. */
export const phoneQuerySchema = z.object({
	phoneId: idSchema.optional(),
	seenRevision: z.coerce.number().int().min(0).default(0),
});
export const changesQuerySchema = phoneQuerySchema.extend({
	cursor: z.coerce.number().int().min(0).default(0),
});

export const updateAccountRequestSchema = userSchema.pick({
	dailyReminderTime: true,
	unavailableWeekdays: true,
	fieldVersions: true,
	updatedAt: true,
});

export const sessionRequestSchema = sessionSchema
	.safeExtend({
		/** The text that the phone's unsynced edits of the note started from. */
		baseNote: textSchema.optional(),
	})
	.superRefine(({ note, fieldVersions }, context) => {
		const authorCount = Object.keys(fieldVersions.note ?? {}).length;
		const maxLength = authorCount > 1 ? MAX_MERGED_NOTE_LENGTH : MAX_NOTE_LENGTH;
		if (countCharacters(note) > maxLength) {
			const message = `must have at most ${maxLength} characters`;
			context.addIssue({ code: "custom", path: ["note"], message });
		}
	});

/** Each record is validated on its own, so that an invalid one does not fail the others. */
export const batchRequestSchema = z.object({ records: z.array(z.unknown()).max(MAX_BATCH_SIZE) });

export const updateAccountResponseSchema = userSchema.extend({ revision: z.int() });

export const changesResponseSchema = z.object({
	user: userSchema,
	hobbies: z.array(hobbySchema),
	timeOff: z.array(timeOffSchema),
	sessions: z.array(sessionSchema),
	media: z.array(mediaSchema),
	cursor: z.int(),
	hasMore: z.boolean(),
	revision: z.int(),
});

export type RecordResult<T> = { record: T } | { error: ErrorResponse };
/** `results` has the order of the request's records. */
export type BatchResponse<T> = { results: RecordResult<T>[]; revision: number };

function createBatchResponseSchema<T>(recordSchema: z.ZodType<T>): z.ZodType<BatchResponse<T>> {
	const resultSchema = z
		.object({ record: recordSchema })
		.or(z.object({ error: errorResponseSchema }));
	return z.object({ results: z.array(resultSchema), revision: z.int() });
}

export const BATCH_RESPONSE_SCHEMAS: {
	[C in Collection]: z.ZodType<BatchResponse<RecordsByCollection[C]>>;
} = {
	hobbies: createBatchResponseSchema(hobbySchema),
	timeOff: createBatchResponseSchema(timeOffSchema),
	sessions: createBatchResponseSchema(sessionSchema),
	media: createBatchResponseSchema(mediaSchema),
};

export type PhoneQuery = z.infer<typeof phoneQuerySchema>;
export type ChangesQuery = z.infer<typeof changesQuerySchema>;
export type UpdateAccountRequest = z.infer<typeof updateAccountRequestSchema>;
export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type UpdateAccountResponse = z.infer<typeof updateAccountResponseSchema>;
export type ChangesResponse = z.infer<typeof changesResponseSchema>;
