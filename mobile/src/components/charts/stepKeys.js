const PAGE = 10;

/** An `onKeyDown` that moves a chart's cursor over its `count` steps, with a slider's usual keys. */
export const stepKeys = (selected, count, select) => (event) => {
  const next = {
    ArrowLeft: selected - 1,
    ArrowDown: selected - 1,
    ArrowRight: selected + 1,
    ArrowUp: selected + 1,
    PageDown: selected - PAGE,
    PageUp: selected + PAGE,
    Home: 0,
    End: count - 1,
  }[event.key];
  if (next === undefined || event.altKey || event.metaKey) return;
  event.preventDefault();
  select(Math.max(0, Math.min(count - 1, next)));
};
