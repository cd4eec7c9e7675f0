export const notifications = {
	notifications: {
		channels: { reminder: "Session reminders", countdown: "Focus countdown" },
		countdownBody: "Your focus countdown has finished.",
		reminderTitle: "Session reminder",
		privateBody: {
			one: "You have a session planned.",
			other: "You have %{count} sessions planned.",
		},
		namedBody: "Time for %{names}",
		hiddenBody: "Unlock to see more",
		denied: "Notifications are off, so reminders can't reach you.",
	},
};
