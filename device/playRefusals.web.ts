let listener: (() => void) | undefined;

// expo-audio drops the promise of play(), so its rejections can only be met here. An interrupted
// play is routine, and a bad file is reported through the player's status.
window.addEventListener("unhandledrejection", (event) => {
  const name = event.reason instanceof DOMException ? event.reason.name : "";
  if (name === "NotAllowedError") listener?.();
  if (["NotAllowedError", "AbortError", "NotSupportedError"].includes(name)) event.preventDefault();
});

/** A browser refuses to play before the page has been touched. The latest listener is told. */
export function onPlayRefused(next: () => void): void {
  listener = next;
}
