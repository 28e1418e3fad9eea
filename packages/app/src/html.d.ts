/** Metro bundles an HTML file as an asset. */
declare module "*.html" {
  const assetId: number;
  export default assetId;
}
