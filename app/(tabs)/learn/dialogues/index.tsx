import { lazyScreen } from "@/components/frame/lazyScreen";

export default lazyScreen("DialogueList");
