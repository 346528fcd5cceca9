export const FONTS = {
  regular: "SourceSerif4-Regular",
  semibold: "SourceSerif4-SemiBold",
  italic: "SourceSerif4-Italic",
};

export const TYPE_SCALE = {
  caption: { fontSize: 13, lineHeight: 18 },
  small: { fontSize: 15, lineHeight: 21 },
  body: { fontSize: 17, lineHeight: 24 },
  title: { fontSize: 20, lineHeight: 26 },
  heading: { fontSize: 22, lineHeight: 29 },
  display: { fontSize: 28, lineHeight: 36 },
  hero: { fontSize: 40, lineHeight: 50 },
  score: { fontSize: 60, lineHeight: 70 },
};

export type TextSize = keyof typeof TYPE_SCALE;
