/** A browser belongs to the server that the page came from. */
export const canChooseServer: boolean = false;
