import { type Context, useContext } from "react";

/** Reads a context that has no sensible default, and names it if its provider is missing. */
export function useProvided<Value>(context: Context<Value | undefined>, name: string): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error(`${name} is missing above this component.`);
  return value;
}
