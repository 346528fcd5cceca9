/** A percentage while the download runs. */
export type CopyState = number | "ready" | "failed";

export type OfflineCopy = {
  /** Nothing when this visit has nothing to download. */
  getState: () => CopyState | undefined;
  subscribe: (listener: () => void) => () => void;
  start: () => void;
};

/** A phone has the whole course from the moment it is installed. */
export const offlineCopy: OfflineCopy = {
  getState: () => undefined,
  subscribe: () => () => {},
  start: () => {},
};
