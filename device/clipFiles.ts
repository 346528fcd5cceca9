const files = require.context("../assets/audio", true, /\.mp3$/);

export function clipFile(clip: string): number {
  const file = files(`./${clip}.mp3`);
  // Given no source, expo-audio would wait in silence and report nothing.
  if (file === undefined) throw new Error(`The clip ${clip} is not bundled.`);
  return file;
}
