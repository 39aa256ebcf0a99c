/** Defined by jest-environment.js. */
declare const setProcessTimeZone: (timeZone: string) => void;

/** Moves the device to the IANA zone `timeZone` until the current test ends. */
export const setTimeZone = setProcessTimeZone;
