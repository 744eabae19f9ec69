declare module "*.wasm" {
  /** The file's address on this site. */
  const url: string;
  export default url;
}
