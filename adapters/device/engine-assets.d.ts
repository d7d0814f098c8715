/** Metro gives an asset's number. `scripts/build-engine.ts` makes the files. */
declare module '*.html' {
  const asset: number;
  export default asset;
}

declare module '*.wasm' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}
