import type { SkiaLoader, SkiaModule } from './types';

let loading: Promise<SkiaModule> | undefined;

/** Importing Skia starts its native side, which the first screen does not need. */
export const skia: SkiaLoader = { load: () => (loading ??= import('@shopify/react-native-skia')) };
