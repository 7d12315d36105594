/**
 * Joins node sequences that share an end into longer ones. With `keepDirection`, a sequence is only appended where it
 * starts at the end of another. A sequence stops growing once it is closed.
 */
export function joinWays(sequences: readonly number[][], keepDirection: boolean): number[][] {
  const unused = new Set(sequences);
  const sequencesByEnd = new Map<number, number[][]>();
  for (const sequence of sequences) {
    for (const nodeId of [sequence[0], sequence[sequence.length - 1]]) {
      sequencesByEnd.set(nodeId, [...(sequencesByEnd.get(nodeId) ?? []), sequence]);
    }
  }

  function extendChain(chain: number[], isReversed: boolean): void {
    while (chain[0] !== chain[chain.length - 1]) {
      const end = chain[chain.length - 1];
      const next = sequencesByEnd
        .get(end)
        ?.find((sequence) => unused.has(sequence) && (!keepDirection || sequence.at(isReversed ? -1 : 0) === end));
      if (!next) {
        return;
      }
      unused.delete(next);
      chain.push(...(next[0] === end ? next : next.toReversed()).slice(1));
    }
  }

  const chains: number[][] = [];
  for (const sequence of unused) {
    unused.delete(sequence);
    const chain = [...sequence];
    extendChain(chain, false);
    extendChain(chain.reverse(), true);
    chains.push(chain.reverse());
  }
  return chains;
}
