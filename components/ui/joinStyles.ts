import { clsx } from "clsx";

type Choice<Name extends string> = Name | false | undefined | Partial<Record<Name, boolean>>;

/** Joins conditional style names as clsx joins class names, and resolves them against a sheet. */
export function joinStyles<Sheet extends object>(
  sheet: Sheet,
  ...choices: NoInfer<Choice<keyof Sheet & string>>[]
): Sheet[keyof Sheet][] {
  return clsx(choices)
    .split(" ")
    .map((name) => sheet[name as keyof Sheet]);
}
