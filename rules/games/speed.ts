import { replyInVolley, type Volley } from "./volley";

export const SPEED_MILLISECONDS = 60_000;

export function answerSpeed(volley: Volley, option: number, at: number): Volley {
  return at < SPEED_MILLISECONDS ? replyInVolley(volley, option, at, 10) : volley;
}
