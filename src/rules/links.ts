export interface TextSegment {
  text: string;
  isLink: boolean;
}

const URL_CHARACTER = /[\w\-.~:/?#[\]@!$&'()*+,;=%À-ÖØ-öø-ÿ]/;
// A Korean particle follows a URL without a space, so Hangul belongs to the URL only where it
// starts a part of it, or where a slash or a file extension follows.
const LEADING_HANGUL = /[/?#=+_-][가-힣]+/;
const INNER_HANGUL = /[가-힣]+(?=[\w가-힣-]*(?:\/|\.[a-z]))/;
const URL_PART = [LEADING_HANGUL, INNER_HANGUL, URL_CHARACTER]
  .map(({ source }) => source)
  .join('|');
const URL_PATTERN = new RegExp(`https?:/(?=/[a-z0-9가-힣])(?:${URL_PART})+`, 'gi');
/** A syllable that also ends ordinary words counts as a particle only when it stands alone. */
const TRAILING_PARTICLE = /(?:에서|으로)[는도]?$|입니다$|를$|(\/)[은는이가을로에]$/;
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
    const url = trimPunctuation(match[0]).replace(TRAILING_PARTICLE, '$1');
    segments.push(
      { text: text.slice(offset, match.index), isLink: false },
      { text: url, isLink: true }
    );
    offset = match.index + url.length;
  }
  segments.push({ text: text.slice(offset), isLink: false });
  return segments.filter((segment) => segment.text !== '');
}

/**
 * Lower-cases the scheme, which Android matches by case, and percent-encodes the non-ASCII
 * characters after the host. Existing escapes stay as they are.
 */
export function normalizeUrl(url: string) {
  const [, scheme = '', host = '', rest = ''] = url.match(/^(\w+:\/\/)([^/?#]*)(.*)$/) ?? [];
  return scheme.toLowerCase() + host + rest.replace(/[^!-~]+/g, encodeURIComponent);
}

/** Returns the tel: URL of the first phone number in `text`, if it holds one. */
export function buildPhoneUrl(text: string) {
  const phoneNumber = text.match(/\+?\d[\d ().-]+\d/)?.[0];
  return phoneNumber && `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
}
