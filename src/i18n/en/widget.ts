export const widget = {
	widget: {
		upcomingTitle: "Next few days",
		progress: "%{doneCount} of %{totalCount}",
		restDay: "Rest day",
		tonight: "Tonight",
		awayToday: "Away today",
		awayUntil: "Away until %{date}",
		timeOffMessage: "Your plan will be here when you're back.",
		more: "+%{count} more",
		moreToday: "+%{count} more today",
		daySummary: {
			one: "%{weekday} %{name}",
			other: "%{weekday} %{name} +%{otherCount}",
		},
		openCamera: "Open the camera",
		openSession: "Open %{name}, %{day}",
		markDone: "Mark %{name} done",
		notices: {
			signedOut: {
				heading: "You're signed out",
				message: "Sign in to see your next sessions here.",
			},
			nothingPlanned: {
				heading: "Nothing planned",
				message: "Open Whittle to plan a little practice.",
			},
			outdated: {
				heading: "Ready for more?",
				message: "Open Whittle to see your next sessions.",
			},
		},
	},
};
