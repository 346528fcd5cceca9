const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// What these files import runs as their exercise opens, so that its first answer does not wait.
const ANSWER_PATH = [
  "./components/quiz/ChoiceRound.tsx",
  "./components/typing/TypingRound.tsx",
  "./components/ui/VerdictLine.tsx",
  "./hooks/useRecord.ts",
  "./hooks/useTurns.ts",
  "./rules/activity.ts",
];
const blockList = Object.fromEntries(ANSWER_PATH.map((file) => [require.resolve(file), true]));

// Any other module runs when it is first used, which keeps most of the app out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
});

module.exports = config;
