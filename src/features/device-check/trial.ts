import { concatBytes } from '@noble/hashes/utils.js';

import type { App } from '@/bootstrap';
import { toPixels } from '@/domain/geometry';
import { isCovered } from '@/domain/masking/coverage';
import { coverRegions } from '@/domain/masking/strokes';
import type { TextBox } from '@/domain/recognition';
import { deviceLanguage } from '@/i18n/language';
import { reminderText } from '@/i18n/reminders';
import { isSameBytes, newBackupKey } from '@/jobs/backup/header';
import { writePdf } from '@/jobs/pdf/write-pdf';
import { prepareImage, scanImage } from '@/jobs/scan';
import { SEAL_OVERHEAD } from '@/platform/crypto/types';
import { withUri } from '@/platform/files/with-uri';
import { loadPdfLib } from '@/platform/printer/pdf-lib';

import checkPage from '../../../assets/check-page.json';

const DAY_MS = 86_400_000;
/** Of 255. JPEG's noise lifts black a little. */
const LIGHTEST_PAINT = 48;

/** Its message is for the engineer who holds the phone, and can quote only the made-up page. */
function demand(isSo: boolean, otherwise: string): asserts isSo {
  if (!isSo) throw new Error(otherwise);
}

/** Takes a made-up page through the device's real services. Each step throws if its result is wrong. */
export class Trial {
  /** No document or draft has it, so the next start sweeps the page if the app is killed. */
  private readonly id: string;
  private readonly jpeg = Uint8Array.from(atob(checkPage.jpeg), (character) => character.charCodeAt(0));
  private boxes: TextBox[] = [];

  constructor(
    private readonly app: App,
    private readonly signal: AbortSignal,
  ) {
    this.id = app.platform.cryptography.randomId();
  }

  async store(): Promise<void> {
    const { pages, platform } = this.app;
    await pages.setImage(this.id, { ...checkPage, bytes: this.jpeg });
    const { width, height } = await pages.setImage(
      this.id,
      await this.onOriginal((uri) => prepareImage(platform, uri)),
    );
    demand(width === checkPage.width && height === checkPage.height, `It came out at ${width} × ${height}`);
  }

  async recognize(): Promise<void> {
    this.boxes = await this.onOriginal((uri) => this.app.platform.recognizer.recognize(uri, this.signal));
    demand(
      this.boxes.some(({ text }) => /[가-힣]/.test(text)),
      'No Korean text was found',
    );
  }

  async read(): Promise<void> {
    const services = { images: this.app.platform.images, recognizer: { recognize: async () => this.boxes } };
    const options = { today: this.app.clock.today, excludedWords: [] };
    const { reading, idRegions } = await this.onOriginal((uri) =>
      scanImage(services, { ...checkPage, uri }, options),
    );
    for (const name of ['institutionName', 'treatmentDate', 'patientPaid'] as const) {
      const { value } = reading.fields[name];
      demand(value === checkPage.fields[name], `${name} was read as ${value}, not ${checkPage.fields[name]}`);
    }
    demand(
      isCovered(checkPage.idNumber, coverRegions(idRegions, checkPage), checkPage),
      'The ID number was not outlined',
    );
  }

  async mask(): Promise<void> {
    const { pages, platform } = this.app;
    await pages.update(this.id, { strokes: coverRegions([checkPage.idNumber], checkPage) });
    const { path, width, height } = await pages.imageToExport(this.id);
    const grey = await withUri(platform.files, path, (uri) => platform.images.toGrey(uri, width * height));
    const place = toPixels(checkPage.idNumber, grey);
    for (let y = Math.ceil(place.y); y < place.y + place.height; y++) {
      const start = y * grey.width + Math.ceil(place.x);
      const row = grey.pixels.subarray(start, start + Math.floor(place.width));
      demand(Math.max(...row) <= LIGHTEST_PAINT, 'The ID number shows in the masked copy');
    }
  }

  async pdf(): Promise<void> {
    const { pages, platform } = this.app;
    const image = await pages.imageToExport(this.id);
    const bytes = (await platform.files.size(image.path)) ?? 0;
    const cover = await platform.printer.toPdf(
      `<section class="page">${checkPage.fields.institutionName}</section>`,
    );
    const content = {
      cover: Promise.resolve(cover),
      pages: [{ image: { ...image, bytes }, caseNumber: 1 }],
      room: Infinity,
    };
    const pieces: Uint8Array[] = [];
    await writePdf(platform, content, async (piece) => void pieces.push(piece));

    const pdf = concatBytes(...pieces);
    const file = await platform.sharing.write('check.pdf', 'application/pdf', (append) => append(pdf));
    await file.discard();
    const { PDFDocument } = await loadPdfLib();
    const pageCount = (await PDFDocument.load(pdf)).getPageCount();
    demand(file.size === pdf.length, `${file.size} of ${pdf.length} bytes were written`);
    demand(pageCount === 2, `A cover and one image made ${pageCount} pages`);
  }

  async encrypt(): Promise<void> {
    const { cryptography } = this.app.platform;
    const { key, header } = await newBackupKey(cryptography, this.id, () =>
      demand(!this.signal.aborted, 'Cancelled'),
    );
    const sealed = await cryptography.seal(key, this.jpeg, header);
    demand(sealed.length === this.jpeg.length + SEAL_OVERHEAD, 'The nonce or the tag has another length');
    demand(isSameBytes(await cryptography.open(key, sealed, header), this.jpeg), 'It came back changed');
  }

  async remind(): Promise<'skipped' | undefined> {
    const {
      reminders,
      platform: { notifications },
    } = this.app;
    await reminders.reconcile({ mayAsk: true });
    if (reminders.permission !== 'granted') return 'skipped';
    // Coming back from the prompt starts another, which would cancel a reminder that it does not know.
    await reminders.reconcile();

    const { title, body, channel } = reminderText[deviceLanguage()];
    const isScheduled = async (): Promise<boolean> => (await notifications.scheduledIds()).includes(this.id);
    await notifications.schedule(
      { id: this.id, fireAt: new Date(Date.now() + DAY_MS), title, body: body(1), route: '/' },
      channel,
    );
    demand(await isScheduled().finally(() => notifications.cancel(this.id)), 'The system did not keep it');
    demand(!(await isScheduled()), 'The system did not cancel it');
  }

  cleanUp(): Promise<void> {
    return this.app.pages.remove([this.id]);
  }

  private onOriginal<Result>(work: (uri: string) => Promise<Result>): Promise<Result> {
    const page = this.app.pages.get(this.id);
    demand(page !== undefined, 'The page was not stored');
    return withUri(this.app.platform.files, page.originalPath, work);
  }
}
