import type { SkiaLoader, SkiaModule } from './types';

let loading: Promise<SkiaModule> | undefined;

/** Skia binds to CanvasKit as it is imported. CanvasKit is megabytes, so the first screen does without. */
async function load(): Promise<SkiaModule> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return import('@shopify/react-native-skia');
}

export const skia: SkiaLoader = { load: () => (loading ??= load()) };
