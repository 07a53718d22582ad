/** An image whose one dark corner shows which way it was turned. */

/** Dark at the top left, on white as a `JPEG` and on nothing as a `PNG`. */
function markedImage(format, { width, height } = { width: 120, height: 80 }) {
  const { BLACK, ClipOp, ImageFormat, MakeSurface, TRANSPARENT, WHITE, XYWHRect } = global.CanvasKit;
  const surface = MakeSurface(width, height);
  const canvas = surface.getCanvas();
  canvas.clear(format === 'PNG' ? TRANSPARENT : WHITE);
  canvas.clipRect(XYWHRect(0, 0, width / 4, height / 3), ClipOp.Intersect, false);
  canvas.clear(BLACK);
  return surface.makeImageSnapshot().encodeToBytes(ImageFormat[format], 95);
}

/** A JPEG as a camera saves it. The note stands for whatever else a camera adds. */
function withExif(jpeg, { orientation, note }) {
  const tiff = Buffer.from(`4d4d002a0000000800010112000300000001000${orientation}000000000000`, 'hex');
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(note)]);
  return Buffer.concat([jpeg.slice(0, 2), Buffer.of(0xff, 0xe1, 0, exif.length + 2), exif, jpeg.slice(2)]);
}

function darkCornerOf(bytes) {
  const { ColorSpace, MakeImageFromEncoded } = global.CanvasKit;
  const image = MakeImageFromEncoded(bytes);
  const pixel = { ...image.getImageInfo(), width: 1, height: 1, colorSpace: ColorSpace.SRGB };
  const [right, bottom] = [image.width() - 1, image.height() - 1];
  const corners = {
    'top left': [0, 0],
    'top right': [right, 0],
    'bottom right': [right, bottom],
    'bottom left': [0, bottom],
  };
  return Object.keys(corners)
    .filter((name) => image.readPixels(...corners[name], pixel)[0] < 128)
    .join();
}

module.exports = { darkCornerOf, markedImage, withExif };
