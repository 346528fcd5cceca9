import { Platform } from "react-native";

import { AudioChannel } from "@/device/AudioChannel";
import { deviceSpeaker } from "@/device/deviceSpeaker";

import { CLIP_SECONDS, livePlayers, system } from "./expoAudio";

jest.unmock("@/device/deviceSpeaker");
jest.mock("expo-audio", () => require("./expoAudio"));
jest.mock("@/device/clipFiles", () => ({
  clipFile(clip: string) {
    if (clip === "missing") throw new Error(`Cannot find ${clip}`);
    return clip === "bad" ? require("./expoAudio").BAD_FILE : 1;
  },
}));

const WHOLE_CLIP = CLIP_SECONDS * 1000 + 500;
const wait = (milliseconds: number) => jest.advanceTimersByTimeAsync(milliseconds);

describe.each([Platform.OS, "web"] as const)("the channel on %s", (platform) => {
  let channel: AudioChannel;

  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, "OS", platform);
    system.players = [];
    channel = new AudioChannel(deviceSpeaker);
  });

  afterEach(() => channel.stop());

  it("hands over to the latest owner, and the clip that was cut short never ends", async () => {
    const onEnd = jest.fn();
    channel.play({ owner: "first", clip: "word", onEnd });
    await wait(500);
    channel.play({ owner: "second", clip: "word", from: 2, rate: 0.5 });
    await wait(WHOLE_CLIP);

    expect(livePlayers()).toEqual([system.players[1]]);
    expect(system.players[1].heard[0]).toEqual({ from: 2, rate: 0.5 });
    expect(channel.soundOf("first")).toBeUndefined();
    expect(channel.soundOf("second")).toBeDefined();
    expect(onEnd).not.toHaveBeenCalled();
  });

  it("publishes each change of state once, whether the learner or the system made it", async () => {
    const states: string[] = [];
    channel.subscribe(() => states.push(channel.getPlayback()?.state ?? "idle"));
    for (const change of [
      () => channel.play({ owner: "player", clip: "word" }),
      () => channel.pause(),
      () => channel.resume(),
      () => system.players[0].pause(),
      () => system.players[0].resumeBySystem(),
    ]) {
      change();
      await wait(300);
    }
    await wait(WHOLE_CLIP);

    expect(states).toEqual(["playing", "paused", "playing", "paused", "playing", "idle"]);
  });

  it.each(["missing", "bad"])(
    "holds the failure of a %s file until the next play",
    async (clip) => {
      const onEnd = jest.fn();
      channel.play({ owner: "player", clip, onEnd });
      await wait(500);
      channel.pause();
      expect(channel.getPlayback()).toMatchObject({ clip, state: "failed" });

      channel.play({ ...channel.getPlayback(), clip: "word" });
      await wait(WHOLE_CLIP);
      expect(onEnd).toHaveBeenCalledTimes(1);
      expect(livePlayers()).toEqual([]);
    }
  );

  it("leaves no player behind after 100 clips, each started by the end of the last", async () => {
    const liveAtEachEnd: number[] = [];
    const playNext = () => channel.play({ owner: "list", clip: "word", from: 9.5, onEnd });
    const onEnd = () => {
      if (liveAtEachEnd.push(livePlayers().length) < 100) playNext();
    };
    playNext();
    await wait(100_000);

    expect(liveAtEachEnd).toEqual(Array(100).fill(0));
    expect(system.players.filter(({ heard }) => heard.length > 0)).toHaveLength(100);
  });

  it("leaves no player behind after 100 clips that cut each other short", async () => {
    for (let tap = 0; tap < 100; tap += 1) {
      channel.play({ owner: `row ${tap}`, clip: tap % 7 ? "word" : "bad", from: tap % 2 });
      if (tap % 5 === 0) continue;
      await wait(tap * 2);
      expect(livePlayers()).toHaveLength(1);
    }
    channel.stop();
    await wait(500);

    expect(system.players).toHaveLength(100);
    expect(livePlayers()).toEqual([]);
  });
});
