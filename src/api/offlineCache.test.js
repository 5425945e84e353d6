import { hashKey } from '@tanstack/react-query';
import { serializeCache } from './offlineCache';

function buildQuery(name, dataUpdatedAt, characterCount) {
  const state = { dataUpdatedAt, data: 'x'.repeat(characterCount) };
  return { queryKey: [name], queryHash: hashKey([name]), state };
}

function listStoredNames(queries) {
  const cache = JSON.parse(serializeCache({ clientState: { queries } }));
  return cache.clientState.queries.map(query => query.queryKey[0]);
}

test('a full cache drops the least recently updated query', () => {
  const queries = [
    buildQuery('older', 1, 400_000),
    buildQuery('newer', 2, 400_000),
  ];

  expect(listStoredNames(queries)).toEqual(['newer']);
});

test('a full cache keeps the current member', () => {
  const queries = [
    buildQuery('currentMember', 1, 400_000),
    buildQuery('newer', 2, 400_000),
  ];

  expect(listStoredNames(queries)).toEqual(['currentMember']);
});
