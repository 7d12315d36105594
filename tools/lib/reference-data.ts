import path from 'node:path';

/** Returns the absolute path of a file of real data, such as "osm/darmstadt-2021.osm.pbf". */
export function getReferencePath(relativePath: string): string {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) {
    throw new Error(`REFERENCE_DATA_DIRECTORY must name the directory that holds "${relativePath}"`);
  }
  return path.resolve(directory, relativePath);
}
