import { buildDownloadPath } from './downloads';

test('a file name cannot leave its directory', () => {
  expect(buildDownloadPath('key', '../항공권.pdf')).toBe('downloads/key/.._항공권.pdf');
});

test('a long file name is shortened and keeps its extension', () => {
  expect(buildDownloadPath('key', `${'가'.repeat(100)}.pdf`)).toBe(
    `downloads/key/${'가'.repeat(60)}.pdf`
  );
});
