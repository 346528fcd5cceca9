import type { AudioPlayer } from "expo-audio";
import { Platform } from "react-native";

import type { SoundEvent } from "@/device/audio";
import { ExpoSound } from "@/device/ExpoSound";

import { BAD_FILE, CLIP_SECONDS, createAudioPlayer, livePlayers, system } from "./expoAudio";

const wait = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds);

function load(source = 1) {
  const events: SoundEvent[] = [];
  const player = createAudioPlayer(source);
  const sound = new ExpoSound(
    (event) => events.push(event),
    async () => player as unknown as AudioPlayer
  );
  return { sound, player, events };
}

async function playForASecond() {
  const loaded = load();
  loaded.sound.play();
  await wait(1010);
  return loaded;
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(system, { players: [], inCall: false });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe.each([Platform.OS, "web"] as const)("a sound on %s", (platform) => {
  beforeEach(() => {
    jest.replaceProperty(Platform, "OS", platform);
  });

  it("starts at the place and the speed asked for while it was loading", async () => {
    const { sound, player, events } = load();
    sound.setRate(0.5);
    sound.seek(3.25);
    sound.play();
    expect(sound.position()).toBe(3.25);

    await wait(200);
    expect(player.heard[0]).toEqual({ from: 3.25, rate: 0.5 });
    expect(events).toEqual(["playing"]);
  });

  it("stays silent when paused while loading", async () => {
    const { sound, player } = load();
    sound.play();
    await wait(10);
    sound.pause();
    await wait(500);

    expect(player.heard).toEqual([]);
  });

  it("changes speed once, with no restart and no change of pitch", async () => {
    const { sound, player } = await playForASecond();
    const setRate = jest.spyOn(player, "setPlaybackRate");
    sound.setRate(0.6);
    await wait(1000);

    expect(sound.position()).toBeCloseTo(1.6);
    expect(player.keepsPitch).toBe(true);
    expect(setRate).toHaveBeenCalledTimes(1);
  });

  it("goes on from the last of several seeks, with no pause reported", async () => {
    const { sound, player, events } = await playForASecond();
    for (const seconds of [8.5, 2.5, 5.5]) {
      sound.seek(seconds);
      await wait(15);
      expect(sound.position()).toBe(seconds);
    }
    await wait(60);

    expect(player.heard.at(-1).from).toBe(5.5);
    expect(events).toEqual(["playing"]);
  });

  it("stays paused through a seek, and after a pause during one", async () => {
    const { sound } = await playForASecond();
    sound.seek(4);
    sound.pause();
    await wait(500);
    expect(sound.position()).toBe(4);

    sound.seek(6);
    await wait(500);
    expect(sound.position()).toBe(6);
  });

  it("reports its end once", async () => {
    const { events } = await playForASecond();
    await wait(CLIP_SECONDS * 1000);

    expect(events).toEqual(["playing", "ended"]);
  });

  it("ends when sent to its very end", async () => {
    const { sound, events } = await playForASecond();
    sound.seek(CLIP_SECONDS);
    await wait(500);

    expect(events).toEqual(["playing", "ended"]);
  });

  it("is not misled by a status that a quick pause or play has overtaken", async () => {
    const { sound, events } = await playForASecond();
    sound.pause();
    sound.play();
    await wait(10);
    expect(events).not.toContain("paused");

    sound.pause();
    await wait(10);
    sound.play();
    sound.pause();
    await wait(10);
    expect(events.at(-1)).toBe("paused");
  });

  it("follows an interruption, and comes back from it at the same speed", async () => {
    const { sound, player, events } = await playForASecond();
    sound.setRate(0.75);
    player.pause();
    await wait(500);
    player.resumeBySystem();
    await wait(500);

    expect(events).toEqual(["playing", "paused", "playing"]);
    expect(player.heard.at(-1).rate).toBe(0.75);
  });

  it("notices an interruption straight after a seek", async () => {
    const { sound, player, events } = await playForASecond();
    sound.seek(4);
    await wait(30);
    player.pause();
    await wait(500);

    expect(events.at(-1)).toBe("paused");
  });

  it("reports a bad file", async () => {
    const { sound, events } = load(BAD_FILE);
    sound.play();
    await wait(500);

    expect(events.filter((event) => event !== "playing")).toEqual(["failed"]);
    expect(events.at(-1)).toBe("failed");
  });

  it.each([
    ["before its player exists", undefined],
    ["while loading", 10],
    ["while seeking", 40],
    ["while playing", 500],
  ])("frees its player and says no more when released %s", async (_moment, milliseconds) => {
    const { sound, events } = load();
    sound.seek(2);
    sound.play();
    if (milliseconds) await wait(milliseconds);
    sound.release();
    sound.release();
    events.length = 0;
    await wait(500);

    expect(livePlayers()).toEqual([]);
    expect(events).toEqual([]);
  });
});

it("reports a failure, and does not throw, when iOS is denied the audio session", async () => {
  jest.replaceProperty(Platform, "OS", "ios");
  system.inCall = true;
  const { events } = await playForASecond();

  expect(events).toEqual(["failed"]);
});
