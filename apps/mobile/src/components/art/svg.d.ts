/** Metro bundles an SVG file as an image asset and exports its asset id. */
declare module '*.svg' {
  const assetId: number;
  export default assetId;
}
