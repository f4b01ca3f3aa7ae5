import { shallowEqual } from 'react-redux';

import { selectEntries } from './cache';

const sources = new Map();

const mapAt = (parent, field, update) => {
  const updated = parent[field].map(update);
  return shallowEqual(updated, parent[field]) ? parent : { ...parent, [field]: updated };
};

/**
 * Where a reply holds events' figures, each `{ id, seq, … }`. A shape maps them, and gives the very
 * same reply if none changed.
 */
export const shapes = {
  whole: (reply, update) => update(reply),
  rows: (reply, update) => mapAt(reply, 'pages', (page) => mapAt(page, 'items', update)),
};

/** A source is `{ endpoint, shape, merge, sharedWithRow?, refetchPart? }`. */
export const addSource = (source) => {
  sources.set(source.endpoint.name, source);
  return source;
};

export const sourceNamed = (endpointName) => sources.get(endpointName);

export const figuresIn = ({ shape }, reply) => {
  const all = [];
  if (reply) shape(reply, (figures) => all.push(figures) && figures);
  return all;
};

/** The cache's entries that hold live figures, whether a screen shows them or not. */
export const selectLiveEntries = (state) =>
  Object.entries(selectEntries(state))
    .filter(([, { endpointName, data }]) => data && sources.has(endpointName))
    .map(([cacheKey, entry]) => ({ ...entry, cacheKey, source: sources.get(entry.endpointName) }));
