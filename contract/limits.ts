export const MAX_ACTIVE_HOBBY_COUNT = 50;
export const MAX_HOBBY_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 10_000;
/** A note that holds several phones' texts can be longer than one that was typed. */
export const MAX_MERGED_NOTE_LENGTH = 100_000;
export const MAX_UNAVAILABLE_WEEKDAY_COUNT = 6;
export const MAX_TIME_OFF_DAY_COUNT = 366;
/** The limit of a hobby's scheduleHistory, and of its pauses. The oldest entries are dropped. */
export const MAX_HISTORY_ENTRY_COUNT = 300;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_TYPED_DURATION_SEC = 60;
export const MAX_DURATION_SEC = 12 * 60 * 60;
export const MAX_VIDEO_DURATION_SEC = 10 * 60;
export const MAX_VOICE_MEMO_DURATION_SEC = 60 * 60;
export const MAX_MEDIA_FILE_BYTES = 1024 ** 3;
export const MAX_CHANGES_PAGE_SIZE = 1000;
export const MAX_CHANGES_PAGE_BYTES = 1024 ** 2;
export const MAX_BATCH_SIZE = 500;
export const MAX_JSON_BODY_BYTES = 1024 ** 2;
/** Records per account, tombstones included. */
export const MAX_RECORD_COUNTS = {
	hobbies: 2_000,
	timeOff: 5_000,
	sessions: 500_000,
	media: 200_000,
};
