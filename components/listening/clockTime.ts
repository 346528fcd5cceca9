import { lightFormat } from "date-fns/lightFormat";

export function clockTime(seconds: number): string {
  return lightFormat(new Date(2024, 0, 1, 0, 0, seconds), "m:ss");
}
