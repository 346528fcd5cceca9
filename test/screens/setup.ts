import "react-native-gesture-handler/jestSetup";

jest.mock("@/device/deviceStorage", () => ({
  get deviceStorage() {
    return require("../stand-ins/device").device.storage;
  },
}));
jest.mock("@/device/deviceSpeaker", () => ({
  get deviceSpeaker() {
    return require("../stand-ins/device").device.speaker;
  },
}));
jest.mock("@/device/seed", () => ({
  freshSeed: () => ++require("../stand-ins/device").device.seed,
}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));

jest.mock("@legendapp/list/react-native", () => require("./PlainList"));

jest.mock("react-native-screens", () => ({
  ...jest.requireActual("react-native-screens"),
  Tabs: require("./SystemTabs"),
}));
