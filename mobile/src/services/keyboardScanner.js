/** A phone sends a scanner's keys only to a field that has been tapped, which then stays focused. */
export const useScannerKeys = () => {};
