/** A phone's bundle is whole. */
export async function loadSharedCode(): Promise<void> {}
