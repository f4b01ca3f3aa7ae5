/**
 * A summary sheet that is added up from the exported rows themselves, so the two always agree.
 * Its first column names a group, and the others are summed.
 */
export function createSummary(columns) {
  const [{ key: name }, ...figures] = columns;
  const zeros = Object.fromEntries(figures.map(({ key }) => [key, 0]));
  const groups = new Map();
  const total = { [name]: 'Total', ...zeros };

  function add(groupId, row) {
    if (!groups.has(groupId)) groups.set(groupId, { [name]: row[name], ...zeros });
    for (const sums of [groups.get(groupId), total]) {
      for (const { key } of figures) sums[key] += row[key];
    }
  }
  function* rows() {
    yield* groups.values();
    yield total;
  }
  return { add, sheet: { name: 'Summary', columns, rows: rows() } };
}
