/** Resolves once no other copy of the app can write. A phone only ever runs one. */
export function becomeSoleWriter(_onWait: () => void): Promise<void> {
  return Promise.resolve();
}
