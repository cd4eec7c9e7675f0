import { z } from "zod";
import { hobbySchema, mediaSchema, sessionSchema, userSchema } from "./records";

export const updateAccountRequestSchema = userSchema.pick({
	dailyReminderTime: true,
	updatedAt: true,
});
export const changesResponseSchema = z.object({
	user: userSchema,
	hobbies: z.array(hobbySchema),
	sessions: z.array(sessionSchema),
	media: z.array(mediaSchema),
	cursor: z.int(),
	hasMore: z.boolean(),
});

export type UpdateAccountRequest = z.infer<typeof updateAccountRequestSchema>;
export type ChangesResponse = z.infer<typeof changesResponseSchema>;
