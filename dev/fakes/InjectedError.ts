/** A failure that a test causes on purpose. Reporting one does not fail the test. */
export class InjectedError extends Error {}
