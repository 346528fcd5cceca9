import { replyInVolley, type Volley } from "./volley";

export const SHOT_MILLISECONDS = 5000;
export const LIVES = 3;

export function livesLeft({ missed }: Volley): number {
  return LIVES - missed.length;
}

/** A shot without a target, or after the five seconds, is a time-out. */
export function shoot(volley: Volley, target: number | undefined, at: number): Volley {
  const left = volley.askedAt + SHOT_MILLISECONDS - at;
  return replyInVolley(volley, left > 0 ? target : undefined, at, 10 + Math.floor(left / 1000));
}
