export function throwConnectionError(cause: NodeJS.ErrnoException): never {
	// The error for a host name with several addresses has a code and an empty message.
	const reason = cause.message || cause.code;
	throw new Error(`Cannot connect to PostgreSQL (${reason}). Start it or correct DATABASE_URL.`, {
		cause,
	});
}
