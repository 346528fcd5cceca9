import { toCardinal } from "n2words/es-ES";

const cardinal = (digits: string): string => toCardinal(BigInt(digits));

/** Whisper writes numbers in digits. These are the ways in which one may have been said. */
export function readingsOf(numeral: string): string[] {
  const groups = numeral.replace(/\.(?=\d{3}\b)/g, "").split(/\D/);
  const digits = groups.join("");
  const readings = [" ", " y ", " con ", " coma "].map((link) => groups.map(cardinal).join(link));
  if (groups[1] === "30") readings.push(`${cardinal(groups[0])} y media`);
  if (groups[1] === "15") readings.push(`${cardinal(groups[0])} y cuarto`);
  if (groups[1] === "00") readings.push(cardinal(groups[0]));
  return [...readings, [...digits].map(cardinal).join(" ")];
}
