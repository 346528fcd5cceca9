import { createContext } from "react";

/** Inside a lesson, the line that tells every exercise's header where the learner is. */
export const StepContext = createContext<string | undefined>(undefined);
