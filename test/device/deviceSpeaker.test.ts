import type { Speaker } from "@/device/audio";

const mockGetVolume = jest.fn();

jest.unmock("@/device/deviceSpeaker");
jest.mock("expo-audio", () => require("./expoAudio"));
jest.mock("@/device/clipFiles", () => ({ clipFile: () => 1 }));
jest.mock("react-native-volume-manager", () => {
  if (!require("react-native").NativeModules.VolumeManager) throw new Error("Not linked");
  return { getVolume: mockGetVolume };
});

/** A fresh start of the app. Expo Go lacks the volume module. */
function start(platform: "ios" | "android", { inExpoGo = false } = {}) {
  jest.resetModules();
  const { NativeModules, Platform } = require("react-native");
  Platform.OS = platform;
  NativeModules.VolumeManager = inExpoGo ? undefined : {};
  const speaker: Speaker = require("@/device/deviceSpeaker").deviceSpeaker;
  const { setAudioModeAsync, system }: typeof import("./expoAudio") = require("./expoAudio");

  async function playsAClip() {
    const sound = speaker.load("word", () => {});
    sound.play();
    await jest.advanceTimersByTimeAsync(500);
    const moved = sound.position() > 0;
    sound.release();
    return moved;
  }
  return { speaker, setAudioModeAsync, system, playsAClip };
}

beforeEach(() => {
  jest.useFakeTimers();
  mockGetVolume.mockReset().mockResolvedValue({ volume: 0.5 });
});

describe("the audio mode", () => {
  it("is set once on iOS, after the volume module, and leaves other apps playing", async () => {
    const { setAudioModeAsync, system, playsAClip } = start("ios");
    await playsAClip();
    await playsAClip();

    expect(setAudioModeAsync.mock.calls).toEqual([
      [{ playsInSilentMode: true, interruptionMode: "mixWithOthers" }],
    ]);
    expect(mockGetVolume.mock.invocationCallOrder[0]).toBeLessThan(
      setAudioModeAsync.mock.invocationCallOrder[0]
    );
    // Otherwise the end of one clip shuts the session 100 ms later, under the next one.
    expect(system.players[0].options).toEqual({ keepAudioSessionActive: true });
  });

  it("is tried again after a failure, which costs no clip", async () => {
    const { setAudioModeAsync, playsAClip } = start("ios");
    setAudioModeAsync.mockRejectedValueOnce(new Error("Busy"));
    for (let clip = 0; clip < 3; clip += 1) expect(await playsAClip()).toBe(true);

    expect(setAudioModeAsync).toHaveBeenCalledTimes(2);
  });

  it("is left alone on Android, where by default other apps pause for a clip and resume", async () => {
    const { setAudioModeAsync, playsAClip } = start("android");

    expect(await playsAClip()).toBe(true);
    expect(setAudioModeAsync).not.toHaveBeenCalled();
  });
});

describe("the volume", () => {
  it.each([
    [0, true],
    [0.0625, false],
  ])("at %f counts as muted: %s", async (volume, muted) => {
    mockGetVolume.mockResolvedValue({ volume });

    expect(await start("android").speaker.isMuted()).toBe(muted);
  });

  it("is not asked for in Expo Go, where clips still play", async () => {
    const { speaker, playsAClip } = start("ios", { inExpoGo: true });

    expect(speaker.isMuted).toBeUndefined();
    expect(await playsAClip()).toBe(true);
  });

  it("counts as audible when it cannot be read, and the audio mode is still set", async () => {
    mockGetVolume.mockRejectedValue(new Error("No answer"));
    const { speaker, setAudioModeAsync, playsAClip } = start("ios");
    await playsAClip();

    expect(await speaker.isMuted()).toBe(false);
    expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
  });
});
