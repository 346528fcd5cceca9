const KEPT_MILLISECONDS = 5000;

/** A live region only speaks what is added after it exists, so the page holds one from the start. */
export function announce(message: string): void {
  const line = document.createElement("p");
  line.textContent = message;
  document.getElementById("announcements")?.append(line);
  setTimeout(() => line.remove(), KEPT_MILLISECONDS);
}
