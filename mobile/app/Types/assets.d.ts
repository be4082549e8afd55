declare module '*.ttf' {
  /** Metro's id for the asset. */
  const assetId: number;
  export default assetId;
}
