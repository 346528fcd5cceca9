/** Only a browser can refuse to play. */
export function onPlayRefused(_listener: () => void): void {}
