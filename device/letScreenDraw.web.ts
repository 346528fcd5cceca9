/**
 * A browser writes at once, and would hold an answer's frame until its last page was saved.
 * Unlike a timer, a message is not slowed in a hidden tab.
 */
export function letScreenDraw(): Promise<void> {
  const { port1: receiver, port2: sender } = new MessageChannel();
  return new Promise((resolve) => {
    receiver.addEventListener("message", () => resolve(receiver.close()));
    receiver.start();
    sender.postMessage(undefined);
  });
}
