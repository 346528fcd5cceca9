const files = require.context("../assets/audio", true, /\.mp3$/);

/** Throws if the clip is not bundled. */
export function clipFile(clip: string): number {
  return files(`./${clip}.mp3`);
}
