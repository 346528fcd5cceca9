/** Words that espeak-ng misreads, spelled as they are said in Spain. */
const RESPELLINGS = new Map(
  Object.entries({
    cónyuge: "cónhiuge",
    email: "iméil",
    inyección: "in-yección",
    marketing: "márquetin",
    // Read correctly, but at the start of a sentence Kokoro says it as maire.
    mire: "miíre",
    online: "onláin",
    smartphone: "esmárfon",
    subrayar: "subrrayar",
  })
);

export function respell(text: string): string {
  return text.replace(/\p{L}+/gu, (word) => RESPELLINGS.get(word.toLowerCase()) ?? word);
}
