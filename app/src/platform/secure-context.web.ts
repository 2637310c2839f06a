export const isSecure: boolean = isSecureContext;
