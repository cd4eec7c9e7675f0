export type RecordParams = {
	/** `durationText` is the initial text of the prompt. */
	Record: { sessionId: string; shouldPromptForDuration?: boolean; durationText?: string };
	SessionMenu: { sessionId: string };
	/** A new `linkId` remounts a camera that is still open, so that it chooses its session again. */
	Camera: { sessionId?: string; linkId?: string };
	VoiceMemo: { sessionId: string };
	/** Pages through the media of `hobbyId`, or else through the media of `sessionId`. */
	MediaViewer: { mediaId: string; sessionId: string; hobbyId?: string };
	/** Starts with the hobby's first photo beside the photo `mediaId`, or else beside its latest. */
	Compare: { hobbyId: string; mediaId?: string };
};
