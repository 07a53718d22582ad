import * as skiaModule from '@shopify/react-native-skia';

import type { SkiaLoader } from './types';

const loaded = Promise.resolve(skiaModule);

export const skia: SkiaLoader = { load: () => loaded };
