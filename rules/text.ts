/** Text as it was meant: composed, lower case, single spaces, no punctuation around it. */
export function tidy(text: string): string {
  return text
    .replace(/[\u00AD\u200B-\u200F\u2060]/g, "")
    .normalize("NFC")
    .toLowerCase()
    .replace(/[\s.,;:…¿?¡!"“”«»]+/g, " ")
    .trim();
}

/** Takes the marks off vowels and y. The ñ is a letter of its own and stays. */
export function withoutAccents(text: string): string {
  return text
    .normalize("NFD")
    .replace(/([aeiouy])[\u0300-\u036F]+/g, "$1")
    .normalize("NFC");
}

/** The loosest spelling of a text, for search: tidy, and without any mark or apostrophe. */
export function fold(text: string): string {
  return tidy(text.replace(/[-()]/g, " "))
    .normalize("NFD")
    .replace(/[\u0300-\u036F'’]/g, "");
}
