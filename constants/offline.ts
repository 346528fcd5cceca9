/** The service worker reports its download to open pages on this channel, as a percentage. */
export const DOWNLOAD_CHANNEL = "anden/download";
