/** expo-image-manipulator on real pixels, drawn by CanvasKit, which applies EXIF orientation as a phone does. */
const { randomUUID } = require('node:crypto');

const { codedError, isIos } = require('./device');
const { disk } = require('./disk.fake');

/** `held` has the contexts and images that were not released. */
const manipulator = { held: new Set() };

const layoutOf = ({ width, height }) => {
  const { AlphaType, ColorSpace, ColorType } = global.CanvasKit;
  return {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
    colorSpace: ColorSpace.SRGB,
  };
};

/** Bitmaps are kept as plain bytes, so that a test that is cut short leaks none of CanvasKit's memory. */
function bitmapOf(image) {
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, layoutOf(size));
  image.delete();
  return { ...size, pixels };
}

function draw(bitmap, { width, height }, place) {
  const { FilterMode, MakeImage, MakeSurface, MipmapMode } = global.CanvasKit;
  const source = MakeImage(layoutOf(bitmap), bitmap.pixels, bitmap.width * 4);
  const surface = MakeSurface(width, height);
  const canvas = surface.getCanvas();
  place(canvas);
  canvas.drawImageOptions(source, 0, 0, FilterMode.Linear, MipmapMode.None);
  const image = surface.makeImageSnapshot();
  source.delete();
  surface.dispose();
  return image;
}

function load(uri) {
  const image = disk.isFile(uri) && global.CanvasKit.MakeImageFromEncoded(disk.read(uri));
  if (!image) throw codedError(isIos ? 'ERR_FILE_SYSTEM_READ_PERMISSION' : 'ERR_IMAGE_LOADING_FAILED');
  return bitmapOf(image);
}

function rotate(bitmap, degrees) {
  const size = degrees % 180 === 0 ? bitmap : { width: bitmap.height, height: bitmap.width };
  return bitmapOf(
    draw(bitmap, size, (canvas) => {
      canvas.translate((size.width - bitmap.width) / 2, (size.height - bitmap.height) / 2);
      canvas.rotate(degrees, bitmap.width / 2, bitmap.height / 2);
    }),
  );
}

const isSameSize = (a, b) => a.width === b.width && a.height === b.height;

function crop(bitmap, { originX, originY, width, height }) {
  const isWhole = [originX, originY, width - 1, height - 1].every((n) => Number.isInteger(n) && n >= 0);
  if (!isWhole || originX + width > bitmap.width || originY + height > bitmap.height)
    throw codedError('ERR_IMAGE_INVALID_CROP');
  if (isSameSize(bitmap, { width, height })) return bitmap;
  return bitmapOf(draw(bitmap, { width, height }, (canvas) => canvas.translate(-originX, -originY)));
}

function resize(bitmap, size) {
  if (isSameSize(bitmap, size)) return bitmap;
  return bitmapOf(
    draw(bitmap, size, (canvas) => canvas.scale(size.width / bitmap.width, size.height / bitmap.height)),
  );
}

class SharedObject {
  constructor() {
    manipulator.held.add(this);
  }

  release() {
    manipulator.held.delete(this);
    this.released = true;
  }

  assertHeld() {
    if (this.released) throw codedError('ERR_USING_RELEASED_SHARED_OBJECT');
  }
}

class ImageRef extends SharedObject {
  constructor(bitmap) {
    super();
    Object.assign(this, bitmap);
  }

  async saveAsync({ format = 'jpeg', compress = 1 } = {}) {
    this.assertHeld();
    const { BLACK, ImageFormat, TRANSPARENT, WHITE } = global.CanvasKit;
    const jpegGround = isIos ? WHITE : BLACK;
    const image = draw(this, this, (canvas) => canvas.clear(format === 'jpeg' ? jpegGround : TRANSPARENT));
    const bytes = image.encodeToBytes(ImageFormat[format.toUpperCase()], Math.trunc(compress * 100));
    image.delete();
    const uri = `${disk.roots.cache}ImageManipulator/${randomUUID()}.${format === 'jpeg' ? 'jpg' : format}`;
    try {
      disk.append(uri, bytes);
    } catch (error) {
      // Android's encoder only returns false on a full disk, and the library does not look.
      if (isIos || disk.free > 0) throw codedError('ERR_IMAGE_WRITE_FAILED', error.message);
    }
    return { uri, width: this.width, height: this.height };
  }
}

class Context extends SharedObject {
  steps = [];

  constructor(source) {
    super();
    if (source instanceof ImageRef) source.assertHeld();
    else if (/^https?:/.test(source)) throw new Error(`The manipulator would download ${source}`);
    this.source = source;
  }

  add(step) {
    this.assertHeld();
    this.steps.push(step);
    return this;
  }

  rotate = (degrees) => this.add((bitmap) => rotate(bitmap, degrees));
  crop = (rect) => this.add((bitmap) => crop(bitmap, rect));
  resize = (size) => this.add((bitmap) => resize(bitmap, size));

  async renderAsync() {
    this.assertHeld();
    const source = this.source instanceof ImageRef ? this.source : load(this.source);
    const { width, height, pixels } = this.steps.reduce((bitmap, step) => step(bitmap), source);
    return new ImageRef({ width, height, pixels });
  }
}

const mockManipulator = {
  ImageManipulator: { manipulate: (source) => new Context(source) },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
};

jest.mock('expo-image-manipulator', () => mockManipulator);

beforeEach(() => manipulator.held.clear());

module.exports = { manipulator };
