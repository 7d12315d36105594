/** A single-colour figure in a 100 × 100 box, as SVG path data. */
export interface Shape {
  /** Within one path, an enclosed subpath is a hole. */
  fills?: string[];
  strokes?: { width: number; path: string }[];
}

export function createCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
}
