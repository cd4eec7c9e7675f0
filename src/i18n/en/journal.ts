export const journal = {
	journal: {
		title: "Journal",
		search: "Search your notes",
		clearSearch: "Clear search",
		openHint: "Opens the session",
		emptyTitle: "Your journal starts here",
		emptyMessage:
			"Add a note, photo, video or voice memo to a session, and you can look back on it here.",
		emptyHobbyTitle: "Nothing for %{name} yet",
		noMatchTitle: "No notes found",
		noMatchMessage: "No note has “%{query}”. Try fewer or shorter words.",
		noHobbyMatchMessage: "No note for %{name} has “%{query}”.",
		searchAll: "Search all hobbies",
	},
	gallery: {
		title: "Gallery",
		seeAll: "See all",
		emptyTitle: "Nothing here yet",
		emptyMessage: "Photos, videos and voice memos from your sessions gather here.",
	},
};
