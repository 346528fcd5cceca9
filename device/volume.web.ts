import type { Speaker } from "./audio";

/** A browser cannot read the device's volume. */
export const isMuted: Speaker["isMuted"] = undefined;
