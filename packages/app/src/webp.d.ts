/** Metro bundles an image as an asset. */
declare module "*.webp" {
  const assetId: number;
  export default assetId;
}
