import { buildPhoneUrl, normalizeUrl, segmentByUrls } from './links';

const findUrls = (text: string) =>
  segmentByUrls(text)
    .filter(({ isLink }) => isLink)
    .map((segment) => segment.text);

test.each([
  ['https://example.com/apply에서 신청해 주세요', ['https://example.com/apply']],
  ['신청:https://example.com/a?b=1&c=%EA%B0%80#d', ['https://example.com/a?b=1&c=%EA%B0%80#d']],
  ['See http://example.com/a.', ['http://example.com/a']],
  ['(https://example.com/a)를 보세요', ['https://example.com/a']],
  ['https://example.com(신청서)', ['https://example.com']],
  ['https://example.com/Cebu_(city)', ['https://example.com/Cebu_(city)']],
  ['https://a.example\nhttps://b.example', ['https://a.example', 'https://b.example']],
  ['https://example.com/wiki/세부 참고', ['https://example.com/wiki/세부']],
  ['https://example.com/wiki/제주도에서 보세요', ['https://example.com/wiki/제주도']],
  [
    'https://example.com/자료/2027겨울_안내문.pdf를 보세요',
    ['https://example.com/자료/2027겨울_안내문.pdf'],
  ],
  ['https://example.com/?q=세부+날씨&page=2', ['https://example.com/?q=세부+날씨&page=2']],
  ['https://example.com/로 오세요', ['https://example.com/']],
  ['https://example.com입니다.감사합니다', ['https://example.com']],
  ['https://캠프.example/신청', ['https://캠프.example/신청']],
  ['https://example.com/Parañaque', ['https://example.com/Parañaque']],
  ['javascript:alert(1) tel:123 anbu://notice/1 ftp://example.com https://', []],
])('the URLs in %j are %j', (text, expectedUrls) => {
  expect(findUrls(text)).toEqual(expectedUrls);
});

test('the segments keep every character', () => {
  const text = '먼저 (https://example.com/a).\n\n그다음 https://example.com/b!';

  expect(
    segmentByUrls(text)
      .map((segment) => segment.text)
      .join('')
  ).toBe(text);
});

test('only the scheme is lower-cased', () => {
  expect(normalizeUrl('Https://example.com/Apply')).toBe('https://example.com/Apply');
});

test('Hangul in a path is encoded, and an existing escape is not encoded again', () => {
  expect(normalizeUrl('https://example.com/가?q=%EA%B0%80')).toBe(
    'https://example.com/%EA%B0%80?q=%EA%B0%80'
  );
});

test.each([
  ['+63 (32) 555-0142', 'tel:+63325550142'],
  ['24시간 010-5555-0142 / 02-555-0143', 'tel:01055550142'],
  ['', undefined],
])('the phone URL of %j is %j', (text, expectedUrl) => {
  expect(buildPhoneUrl(text)).toBe(expectedUrl);
});
