/** Sets the process's time zone until the next test. The default is Europe/Berlin. */
export const setTimeZone: (timeZone?: string) => void = Reflect.get(globalThis, "setTimeZone");
