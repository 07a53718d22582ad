import type { Pdf } from './types';

export const pdf: Pdf = {
  open(file) {
    const opening = import('./open-in-browser').then(({ openInBrowser }) => openInBrowser(file));
    return {
      countPages: async () => (await opening).countPages(),
      drawPage: async (number, encoding) => (await opening).drawPage(number, encoding),
      close: () => void opening.then((opened) => opened.close()).catch(() => {}),
    };
  },
  Host: () => null,
};
