function start(): void {
  require("expo-router/entry");
}

// React DOM makes an Error as it loads. With the bundle's top level on that Error's stack, Chromium
// would parse the whole bundle a second time to find its line number.
if (process.env.EXPO_OS === "web") queueMicrotask(start);
else start();
