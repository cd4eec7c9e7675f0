export type RecordParams = {
	Record: { sessionId: string; shouldPromptForDuration?: boolean };
	/** A new `linkId` remounts a camera that is still open, so that it chooses its session again. */
	Camera: { sessionId?: string; linkId?: string };
	VoiceMemo: { sessionId: string };
	MediaViewer: { mediaId: string; sessionId: string; hobbyId?: string };
};
