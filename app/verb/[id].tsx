// The same table above the tabs, so that an exercise can open it and still be there on the way back.
export { default } from "../(tabs)/learn/verbs/[id]";
