const medals = { gold: "#E0B445", silver: "#B8BDC4", bronze: "#CD8B58", onMedal: "#1C1917" };

const light = {
  page: "#EAE6DB",
  card: "#F2F0E7",
  hairline: "#CBC0AA",
  track: "#DAD2C1",
  ink: "#3B352B",
  muted: "#71624B",
  accent: "#9A543E",
  correct: "#1A7548",
  almost: "#8D5D00",
  incorrect: "#BC334F",
  onFill: "#FFFFFF",
  // Only ink reaches 4.5:1 on a wash.
  accentWash: "#E6D9CF",
  correctWash: "#D3DFD0",
  almostWash: "#E2D3B2",
  incorrectWash: "#EBD6D2",
  ...medals,
  scrim: "#1C191799",
};

export type Colour = keyof typeof light;
export type Palette = Record<Colour, string>;

const dark: Palette = {
  page: "#1C1917",
  card: "#292524",
  hairline: "#57534E",
  track: "#44403C",
  ink: "#D6D3D1",
  muted: "#A8A29E",
  accent: "#C47A5D",
  correct: "#5CBA7A",
  almost: "#D9A441",
  incorrect: "#E56078",
  onFill: "#1C1917",
  accentWash: "#41322D",
  correctWash: "#2F3D31",
  almostWash: "#4F412A",
  incorrectWash: "#472E31",
  ...medals,
  scrim: "#000000B3",
};

export const PALETTES = { light, dark };
