/** Returns text as the server stores and measures it. */
export function normalizeText(text: string) {
  return text.trim().normalize('NFC');
}

/** Counts code points, as the server does. `String.length` counts an emoji twice. */
export function countCharacters(text: string) {
  return [...normalizeText(text)].length;
}
