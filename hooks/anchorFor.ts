import type { Href } from "expo-router";

/**
 * The anchor puts the Learn hub under a section that is opened from elsewhere. Anywhere else it
 * would only leave the router's own parameter in the address.
 */
export function anchorFor(address: Href): { withAnchor: boolean } {
  const path = typeof address === "string" ? address : address.pathname;
  return { withAnchor: path.startsWith("/learn/") };
}
