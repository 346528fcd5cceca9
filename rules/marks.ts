export type Piece = { text: string; marked: boolean };

/** Splits course text at its square brackets: "El [árbol] crece" has one marked piece. */
export function splitMarks(text: string): Piece[] {
  return text
    .split(/[[\]]/)
    .map((piece, index) => ({ text: piece, marked: index % 2 === 1 }))
    .filter((piece) => piece.text !== "");
}

export const BLANK = "___";

export function blankOut(text: string): string {
  return text.replace(/\[.*?\]/, BLANK);
}
