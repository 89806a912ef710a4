declare module 'dejavu-fonts-ttf/ttf/*.ttf' {
  /** Metro's asset reference, for `Asset.fromModule`. */
  const assetModule: number;
  export default assetModule;
}
