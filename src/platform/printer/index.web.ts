import { Failure } from '@/domain/failure';

import type { Printer, PrinterFailure } from './types';

export const printer: Printer = {
  async toPdf(html) {
    try {
      const { photographPages } = await import('./photograph-pages');
      return await photographPages(html);
    } catch (cause) {
      throw new Failure<PrinterFailure>('printFailed', { cause });
    }
  },
};
