const MAPBOX_SECRET = /sk\.eyJ[\w-]+/;
const NEVER_SHIPPED = /(^|\/)(dev|server|test)\//;

/** What is wrong with a release bundle, given its bytes and the files that its source map lists. */
export function findBundleFaults(bundle: Buffer, sources: string[]): string[] {
  const faults = sources
    .filter((source) => !source.includes('node_modules/') && NEVER_SHIPPED.test(source))
    .map((source) => `holds ${source}`);
  if (MAPBOX_SECRET.test(bundle.toString('latin1'))) faults.push('holds a secret Mapbox token');
  return faults;
}
