const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  roots: ["<rootDir>/test"],
  transformIgnorePatterns: [
    "/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|marked|@iconify-icons))",
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

function transformFor(caller) {
  const babel = {
    caller: { name: "metro", bundler: "metro", ...caller },
    presets: ["babel-preset-expo"],
    plugins: ["@babel/plugin-transform-dynamic-import"],
  };
  return { "\\.[jt]sx?$": ["babel-jest", babel] };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "course",
      testMatch: ["<rootDir>/test/{rules,content,storage}/**/*.test.ts"],
      transform: transformFor({ platform: "ios" }),
    },
    ...["ios", "android"].map((platform) => ({
      ...shared,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      resolver: "react-native-worklets/jest/resolver.js",
      testMatch: ["<rootDir>/test/{screens,device}/**/*.test.{ts,tsx}"],
      setupFilesAfterEnv: ["<rootDir>/test/screens/setup.ts"],
      // The screens are tested as they ship: memoised by React Compiler.
      transform: transformFor({ platform, supportsReactCompiler: true }),
    })),
  ],
};
