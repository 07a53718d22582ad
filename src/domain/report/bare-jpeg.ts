import { Failure, type StorageFailure } from '../failure';

const MARKER = {
  start: 0xffd8,
  end: 0xffd9,
  scan: 0xffda,
  comment: 0xfffe,
  exif: 0xffe1,
  adobe: 0xffee,
  lastApp: 0xffef,
};

/** Adobe's segment stays, since it says how the colours are stored. */
function isMetadata(marker: number): boolean {
  return (
    marker === MARKER.comment ||
    (marker >= MARKER.exif && marker <= MARKER.lastApp && marker !== MARKER.adobe)
  );
}

/**
 * A JPEG's pixels without its EXIF, location, thumbnail, XMP and comments, all of which a PDF would keep.
 * Fails with `imageUnreadable` on a file that is cut short or is no JPEG.
 */
export function bareJpeg(jpeg: Uint8Array): Uint8Array<ArrayBuffer> {
  const wordAt = (at: number): number => (jpeg[at] ?? 0) * 256 + (jpeg[at + 1] ?? 0);
  const check = (isSound: boolean): void => {
    if (!isSound) throw new Failure<StorageFailure>('imageUnreadable');
  };
  check(wordAt(0) === MARKER.start && wordAt(jpeg.length - 2) === MARKER.end);

  const bare = new Uint8Array(jpeg.length);
  let length = 0;
  const keep = (from: number, to: number): void => {
    bare.set(jpeg.subarray(from, to), length);
    length += to - from;
  };

  let at = 2;
  keep(0, at);
  while (wordAt(at) !== MARKER.scan) {
    const next = at + 2 + wordAt(at + 2);
    check(jpeg[at] === 0xff && next < jpeg.length);
    if (!isMetadata(wordAt(at))) keep(at, next);
    at = next;
  }
  keep(at, jpeg.length);
  return bare.subarray(0, length);
}
