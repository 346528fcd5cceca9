/** A phone writes on another thread, so its screen never waits for a save. */
export async function letScreenDraw(): Promise<void> {}
