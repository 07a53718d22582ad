import { cryptography } from './crypto';
import { files } from './files';
import { haptics } from './haptics';
import { images } from './images';
import { lock } from './lock';
import { notifications } from './notifications';
import { pdf } from './pdf';
import { picker } from './picker';
import { printer } from './printer';
import { recognizer } from './recognizer';
import { screenGuard } from './screen-guard';
import { sharing } from './sharing';
import { skia } from './skia';

/** The device's services. The bundler takes each one's phone or browser adapter by its file suffix. */
export const platform = {
  cryptography,
  files,
  haptics,
  images,
  lock,
  notifications,
  pdf,
  picker,
  printer,
  recognizer,
  screenGuard,
  sharing,
  skia,
};

export type Platform = typeof platform;
