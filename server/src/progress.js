const count = (number) => number.toLocaleString('en');

/**
 * Returns `report(done, total)`, which shows progress on stderr: in place on a terminal, and as an
 * occasional line in a log. Work that is over at once shows nothing.
 */
export function showProgress(label, stream = process.stderr) {
  const everyMs = stream.isTTY ? 200 : 2000;
  let shownAt = Date.now();
  let shown = false;
  return (done, total) => {
    const finished = done === total;
    if (finished ? !shown : Date.now() - shownAt < everyMs) return;
    shownAt = Date.now();
    shown = true;
    const percent = Math.floor((done / total) * 100);
    const end = stream.isTTY && !finished ? '\r' : '\n';
    stream.write(`${label}: ${count(done)} of ${count(total)} (${percent}%)${end}`);
  };
}
