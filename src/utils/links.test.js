import { splitLinks } from './links';

function listUrls(text) {
  return splitLinks(text).flatMap(part => part.url ?? []);
}

test('sentence punctuation stays outside a link', () => {
  expect(listUrls('See (https://example.com/a?b=1).')).toEqual([
    'https://example.com/a?b=1',
  ]);
});

test('an address that starts with www opens over https', () => {
  expect(listUrls('www.example.com')).toEqual(['https://www.example.com']);
});

test('other schemes stay text', () => {
  expect(listUrls('tel:123 or teamwright://settings')).toEqual([]);
});
