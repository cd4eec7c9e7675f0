export const focus = {
	focus: {
		modes: { countdown: "Countdown", stopwatch: "Stopwatch" },
		endsAt: "Ends at %{time}",
		finished: "Time's up",
		reset: "Reset",
	},
	sounds: {
		title: "Sounds",
		volume: "Volume",
		tracks: { rain: "Rain", river: "River", birds: "Birds", lofi: "Lo-fi", piano: "Piano" },
		stopSetting: "Stop sound with the timer",
		stopSettingCaption: "And when you close a session",
	},
};
