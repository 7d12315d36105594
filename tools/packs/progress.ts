/** Returns a function that prints a message to stderr with the seconds since this call. */
export function createProgressReporter(): (message: string) => void {
  const startMs = performance.now();
  return (message) => console.error(`${((performance.now() - startMs) / 1000).toFixed(1).padStart(6)} s  ${message}`);
}

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}
