// Metro turns an imported sound or picture into the id of a bundled asset.

declare module '*.wav' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
