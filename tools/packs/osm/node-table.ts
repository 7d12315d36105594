import type { Coordinates } from '@/models/maps/coordinates';

const VALUES_PER_NODE = 3;

/** Node positions in one typed array. A Map needs five times the memory and holds at most 2^24 entries. */
export class NodeTable {
  private values = new Float64Array(1024 * VALUES_PER_NODE);
  private nodeCount = 0;

  addNode(id: number, lat: number, lng: number): void {
    const offset = this.nodeCount * VALUES_PER_NODE;
    if (offset === this.values.length) {
      const grownValues = new Float64Array(this.values.length * 2);
      grownValues.set(this.values);
      this.values = grownValues;
    }
    this.values[offset] = id;
    this.values[offset + 1] = lat;
    this.values[offset + 2] = lng;
    this.nodeCount += 1;
  }

  /** Returns a binary search over the nodes added so far, which may have been added in any order. */
  createLookup(): (nodeId: number) => Coordinates | undefined {
    const { values, nodeCount } = this;
    const offsets = Array.from({ length: nodeCount }, (_, index) => index * VALUES_PER_NODE);
    const sortedOffsets = Uint32Array.from(offsets.sort((first, second) => values[first] - values[second]));

    return (nodeId) => {
      let low = 0;
      let high = nodeCount - 1;
      while (low <= high) {
        const middle = (low + high) >>> 1;
        const offset = sortedOffsets[middle];
        if (values[offset] === nodeId) {
          return { lat: values[offset + 1], lng: values[offset + 2] };
        }
        if (values[offset] < nodeId) {
          low = middle + 1;
        } else {
          high = middle - 1;
        }
      }
      return undefined;
    };
  }
}
