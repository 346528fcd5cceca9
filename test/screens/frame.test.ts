import { screen } from "expo-router/testing-library";
import { useColorScheme } from "react-native";

import { PALETTES } from "@/constants/palette";
import { VOCABULARY } from "@/course/vocabulary";
import { dayNumber } from "@/rules/calendar";
import { wordOfTheDay } from "@/rules/words";

import {
  announcements,
  control,
  device,
  doubleTap,
  goBack,
  heading,
  nativeScreen,
  open,
  press,
  restart,
  savedPoints,
  setWindow,
  store,
  text,
  TODAY,
  type,
} from "./app";
import { dealtQuickQuiz, optionName } from "./learner";

describe("navigation", () => {
  test.each([
    ["/learn/lessons", "Lessons", "Back"],
    ["/learn/vocabulary", "Vocabulary", "Back"],
    ["/learn/vocabulary/all", "All words", "Back"],
    ["/learn/vocabulary/word/arbol", "el árbol", "Back"],
    ["/learn/grammar/ser_estar", "Ser, estar and hay", "Back"],
    ["/learn/verbs/tener", "tener", "Back"],
    ["/learn/dialogues/cafe", "Breakfast at the café", "Back"],
    ["/lesson/at_the_station", "New words", "Close"],
    ["/listen/platform_change", "Platform change", "Close"],
    ["/typing", "Verb typing", "Close"],
    ["/review", "Review", "Close"],
    ["/quiz/daily", "Daily Quiz", "Close"],
    ["/check/ser_estar", "Ser, estar and hay", "Close"],
    ["/role-play/cafe", "Breakfast at the café", "Close"],
    ["/game/builder", "Word Builder", "Close"],
  ])("%s opens directly and has a way back", async (address, heading, exit) => {
    await open(address);
    expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
    await press(exit);
    expect(screen).not.toHavePathname(address);
  });

  test.each([
    "/nowhere",
    "/listen/constructor",
    "/learn/vocabulary/word/toString",
    "/typing?verb=volar",
    "/game/chess",
  ])("%s is not found, and leads Home", async (address) => {
    await open(address);
    await press("Go to Home");
    expect(screen).toHavePathname("/");
  });

  test("a double tap opens one screen, and closes one", async () => {
    await open("/learn/listening");
    await doubleTap("Platform change");
    await doubleTap("Close");
    expect(screen).toHavePathname("/learn/listening");
  });

  test("a section opened from Home has the Learn hub under it", async () => {
    await open("/");
    await press("Grammar");
    await press("Back");
    expect(heading("Learn")).toBeOnTheScreen();
  });

  test("the system's Back closes an exercise and ends its sound", async () => {
    await open("/learn/listening");
    await press("Platform change");
    await press("Play");
    await goBack();
    expect(heading("Listening")).toBeOnTheScreen();
    expect(device.speaker.unreleased).toEqual([]);
    await goBack();
    expect(heading("Learn")).toBeOnTheScreen();
  });

  // From iOS 26 a drag to the right anywhere on a screen closes it, unless the screen opts out.
  test("dragging the waveform is not taken for a swipe back", async () => {
    await open("/listen/platform_change");
    const { gestureEnabled, fullScreenSwipeEnabled } = nativeScreen().props;
    expect([String(gestureEnabled), String(fullScreenSwipeEnabled)]).toContain("false");
  });

  test("a wide screen shows a word beside the list", async () => {
    setWindow(1180, 820);
    await open("/learn/vocabulary/all");
    await type("Search all words", "tree");
    await press("el árbol");
    expect(heading("el árbol")).toBeOnTheScreen();
    await type("Search all words", "([*");
    expect(heading("No word matches")).toBeOnTheScreen();
  });

  test("turning the phone keeps what was typed", async () => {
    await open("/typing");
    await type("Your answer", "habl");
    setWindow(844, 390);
    expect(screen.getByLabelText("Your answer")).toHaveDisplayValue("habl");
  });

  test("a crash leads Home", async () => {
    jest.mocked(console.error).mockImplementationOnce(() => {});
    device.speaker.load = () => {
      throw new Error("No speaker");
    };
    await open("/role-play/cafe");
    await press(/^Marta/);
    expect(heading("Something went wrong")).toBeOnTheScreen();
    jest.mocked(console.error).mockClear();
    await press("Go to Home");
    expect(text("Word of the Day")).toBeOnTheScreen();
  });
});

describe("storage", () => {
  const STATS_KEY = "anden/stats/0";
  const answer = () => press(optionName(dealtQuickQuiz()[0]));

  test("a failed write keeps the screen, and Retry saves it", async () => {
    await open("/quiz/quick");
    device.storage.fails = (operation) => operation === "set";
    await answer();
    await press("Retry");
    expect(text(/could not be saved/)).toBeOnTheScreen();
    expect(announcements()).toContainEqual(expect.stringMatching(/could not be saved/));
    expect(text("Correct")).toBeOnTheScreen();

    device.storage.fails = () => false;
    await press("Retry");
    expect(text(/could not be saved/)).toBeNull();
    expect(text("Correct")).toBeOnTheScreen();
    expect(await savedPoints()).toBe(5);
  });

  test("after a failed read, Retry adds the new points to the old", async () => {
    await store({ stats: { totalPoints: 40 } });
    device.storage.fails = (operation) => operation === "get";
    await open("/quiz/quick");
    expect(text(/could not be read/)).toBeOnTheScreen();
    await answer();
    device.storage.fails = () => false;
    await press("Retry");
    expect(await savedPoints()).toBe(45);
  });

  test("a damaged record is reported once", async () => {
    device.storage.values.set(STATS_KEY, '{"version":1,"ro');
    await open("/review");
    expect(text(/was damaged and has been set aside/)).toBeOnTheScreen();
    await press("OK");
    expect(text(/was damaged/)).toBeNull();
    await restart("/review");
    expect(text(/was damaged/)).toBeNull();
  });

  test("a newer record is reported, and nothing is written", async () => {
    device.storage.values.set(STATS_KEY, '{"version":2}');
    await open("/quiz/quick");
    await answer();
    expect(text(/saved by a newer Andén/)).toBeOnTheScreen();
    expect(device.storage.writes).toEqual([]);
  });
});

describe("settings", () => {
  test("the language applies at once to every tab, meanings included, and is kept", async () => {
    await open("/learn/vocabulary/all");
    await type("Search all words", "arbol");
    await press("Settings", "tab");
    await press("Español", "radio");
    expect(heading("Ajustes")).toBeOnTheScreen();
    await press("Aprender", "tab");
    expect(control("el árbol")).toHaveTextContent(VOCABULARY.byId.arbol.definitionEs, {
      exact: false,
    });
    expect(text("tree")).toBeNull();
    await restart("/settings");
    expect(heading("Ajustes")).toBeOnTheScreen();
  });

  test("the theme follows the device until one is chosen, and is kept", async () => {
    jest.mocked(useColorScheme).mockReturnValue("dark");
    await open("/settings");
    expect(heading("Settings")).toHaveStyle({ color: PALETTES.dark.ink });
    await press("Light", "radio");
    expect(heading("Settings")).toHaveStyle({ color: PALETTES.light.ink });

    jest.mocked(useColorScheme).mockReturnValue("light");
    await press("Dark", "radio");
    await restart("/settings");
    expect(heading("Settings")).toHaveStyle({ color: PALETTES.dark.ink });
  });
});

describe("a screen reader", () => {
  /** VoiceOver reads a control as one element, in the language of that element alone. */
  function voiceOf(content: string) {
    let element = text(content);
    for (let above = element.parent; above; above = above.parent) {
      if (typeof above.type === "string" && above.props.accessible) element = above;
    }
    return element.props.accessibilityLanguage;
  }

  test.each([
    ["Home's greeting", "/", "Buenos días"],
    ["the Word of the Day", "/", wordOfTheDay(VOCABULARY, dayNumber(TODAY)).definitionEs],
    ["a listed word", "/learn/vocabulary/greetings", "hola"],
    ["a definition", "/learn/vocabulary/word/arbol", VOCABULARY.byId.arbol.definitionEs],
    ["a verb form", "/learn/verbs/tener", "tenemos"],
    ["a tense's tab", "/learn/verbs/tener", "Pretérito"],
    ["a verb's chip", "/learn/verbs/choose", "hablar"],
    ["a dialogue line", "/learn/dialogues/cafe", "Buenos días. ¿Qué le pongo?"],
    ["a listening option", "/listen/platform_change", "A Valencia."],
  ])("reads %s in Spanish", async (_part, address, content) => {
    await open(address);
    expect(voiceOf(content)).toBe("es");
  });

  test("reads the Spanish interface in Spanish on an English phone", async () => {
    await open("/settings", { settings: { uiLang: "es" } });
    expect(voiceOf("Idioma de la interfaz")).toBe("es");
  });

  // React Native gives iOS the adjustable trait for this one name, and lets `role` outrank it.
  test("can adjust the waveform", async () => {
    await open("/listen/platform_change");
    const { role, accessibilityRole } = screen.getByLabelText("Position in the recording").props;
    expect(role ?? accessibilityRole).toBe("adjustable");
  });
});
