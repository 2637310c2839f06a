/** Offline start and push need HTTPS only in a browser. */
export const isSecure: boolean = true;
