import { act } from '@testing-library/react-native';
import { useState } from 'react';

import { usePaced } from '../src/sync/usePaced';
import { renderScreen } from './support/renderScreen';

const listOf = (...items) => ({ currentData: { pages: [{ items }] } });

/** The rows of each render, from the change of query on. */
const rendersAfter = async (first, next) => {
  let renders = [];
  let change;
  await renderScreen(() => {
    const [query, setQuery] = useState(first);
    change = setQuery;
    renders.push(usePaced(query).currentData.pages[0].items);
    return null;
  });
  renders = [];
  await act(async () => change(next));
  return renders;
};

test('new figures in the same rows wait for a render that can be interrupted', async () => {
  const renders = await rendersAfter(listOf(1, 2), listOf(3, 4));
  expect([renders[0], renders.at(-1)]).toEqual([
    [1, 2],
    [3, 4],
  ]);
});

test('a list that changes length is drawn at once', async () => {
  const renders = await rendersAfter(listOf(1, 2), listOf(1, 2, 3));
  expect(renders[0]).toEqual([1, 2, 3]);
});
