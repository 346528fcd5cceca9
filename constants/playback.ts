export const SPEEDS = [0.5, 0.75, 1, 1.25, 1.5];

/** The speed of a slow replay of one word. */
export const SLOW_SPEED = 0.6;

export const SKIP_SECONDS = 5;
