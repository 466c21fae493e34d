export interface TextSegment {
  text: string;
  isLink: boolean;
}

/** Only ASCII belongs to a URL, because a Korean particle follows one without a space. */
const URL_PATTERN = /https?:\/\/[a-z0-9][\w\-.~:/?#[\]@!$&'()*+,;=%]*/gi;
const TRAILING_PUNCTUATION = ".,:;!?'*~([";
const OPENING_BRACKETS: Record<string, string> = { ')': '(', ']': '[' };

function endsWithPunctuation(url: string) {
  const lastCharacter = url.slice(-1);
  const openingBracket = OPENING_BRACKETS[lastCharacter];
  return openingBracket
    ? url.split(lastCharacter).length > url.split(openingBracket).length
    : TRAILING_PUNCTUATION.includes(lastCharacter);
}

function trimPunctuation(candidate: string) {
  let url = candidate;
  while (endsWithPunctuation(url)) url = url.slice(0, -1);
  return url;
}

/** Splits `text` at its http and https URLs. The segments join to `text` again. */
export function segmentByUrls(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const match of text.matchAll(URL_PATTERN)) {
    const url = trimPunctuation(match[0]);
    segments.push(
      { text: text.slice(offset, match.index), isLink: false },
      { text: url, isLink: true }
    );
    offset = match.index + url.length;
  }
  segments.push({ text: text.slice(offset), isLink: false });
  return segments.filter((segment) => segment.text !== '');
}

/** Android matches a scheme by case, and a keyboard may have capitalized it. */
export function lowerCaseScheme(url: string) {
  return url.replace(/^\w+:/, (scheme) => scheme.toLowerCase());
}

/** Returns the tel: URL of the first phone number in `text`, if it holds one. */
export function buildPhoneUrl(text: string) {
  const phoneNumber = text.match(/\+?\d[\d ().-]+\d/)?.[0];
  return phoneNumber && `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
}
