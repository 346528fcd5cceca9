const LOCK = "anden/progress";

let claim: Promise<void> | undefined;

/** Browser tabs share one store, so a second tab waits until the first has closed. */
export function becomeSoleWriter(onWait: () => void): Promise<void> {
  if (!isSecureContext) throw new Error("Andén must be opened over HTTPS or on localhost.");
  claim ??= new Promise((granted) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => granted());
    void navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return holdUntilClosed();
      onWait();
      return navigator.locks.request(LOCK, holdUntilClosed);
    });
  });
  return claim;
}
