import { getPlainText, normalizeRichText } from '../../../src/domain/richText';

test('getPlainText puts each block on a line of its own', () => {
  const html = '<h3>Plan</h3><ul><li><p>Warm-<strong>up</strong></p></li></ul><p>One<br>Two</p>';
  expect(getPlainText(html)).toBe('Plan\nWarm-up\nOne\nTwo');
});

test('getPlainText decodes each entity once', () => {
  expect(getPlainText('<p>a &lt; b &amp;&amp; &amp;lt;</p>')).toBe('a < b && &lt;');
});

test('an empty document is stored as the empty string', () => {
  expect(normalizeRichText('<p></p>')).toBe('');
});
