/** Gets the key as the browser names it. Returning nothing leaves the key to the page. */
export type KeyBinding = (key: string) => (() => void) | undefined | false;

/** React Native reports hardware keys only inside text fields, so shortcuts are the web's alone. */
export function useKeys(_binding: KeyBinding): void {}
