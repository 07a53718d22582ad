export type SkiaModule = typeof import('@shopify/react-native-skia');

export interface SkiaLoader {
  /** Always the same promise. Nothing else may import Skia's values, which a browser must load first. */
  load(): Promise<SkiaModule>;
}
