const { codedError, isIos } = require('./device');
const { disk } = require('./disk.fake');

const ANDROID_PICKER_LIMIT = 100;
const OWN_FOLDER = `${disk.roots.temporary}react-native-image-crop-picker/`;

/** What the user does on each screen. An answer may be a promise, which keeps its screen open. */
const cropPicker = {};

beforeEach(() => {
  Object.assign(cropPicker, {
    cameraAllowed: true,
    libraryAllowed: true,
    /** The bytes of the shot. Null cancels. */
    shot: null,
    /** `[{ name, bytes }]`. None cancels. */
    chosen: [],
    /** From the image's bytes to the crop's. Null cancels. */
    crop: (bytes) => bytes,
    /** `{ screen, options }` for each call. */
    calls: [],
  });
});

let saved = 0;

function save(folder, bytes, libraryName) {
  const name = `image-${++saved}.jpg`;
  disk.write(folder + name, bytes);
  return isIos
    ? { path: folder.replace('file://', '') + name, filename: libraryName ?? null, size: bytes.length }
    : { path: folder + name, filename: name, size: bytes.length };
}

const cancelled = () => codedError('E_PICKER_CANCELLED');

const mockCropPicker = {
  async openCamera(options) {
    cropPicker.calls.push({ screen: 'camera', options });
    if (!cropPicker.cameraAllowed) throw codedError('E_NO_CAMERA_PERMISSION');
    const bytes = await cropPicker.shot;
    if (isIos && !bytes) throw cancelled();
    // Android makes the file first, and leaves it empty on cancel.
    const image = save(isIos ? OWN_FOLDER : `${disk.roots.externalFiles}Pictures/`, bytes ?? []);
    if (!bytes) throw cancelled();
    return image;
  },

  async openPicker(options) {
    cropPicker.calls.push({ screen: 'library', options });
    const { multiple, maxFiles = 5 } = options;
    if (isIos && !cropPicker.libraryAllowed) throw codedError('E_NO_LIBRARY_PERMISSION');
    if (!isIos && maxFiles > ANDROID_PICKER_LIMIT) throw codedError('E_FAILED_TO_SHOW_PICKER');
    const chosen = (await cropPicker.chosen).slice(0, multiple ? maxFiles : 1);
    if (chosen.length === 0) throw cancelled();
    const folder = isIos ? OWN_FOLDER : `${disk.roots.externalCache}temp/`;
    const images = chosen.map(({ name, bytes }) => save(folder, bytes, name));
    return multiple ? images : images[0];
  },

  async openCropper(options) {
    cropPicker.calls.push({ screen: 'cropper', options });
    if (!disk.isFile(options.path))
      throw codedError(isIos ? 'E_CROPPER_IMAGE_NOT_FOUND' : 'E_NO_IMAGE_DATA_FOUND');
    const bytes = await cropPicker.crop(disk.read(options.path));
    if (!bytes) throw cancelled();
    return save(OWN_FOLDER, bytes);
  },
};

jest.mock('react-native-image-crop-picker', () => mockCropPicker);

module.exports = { cropPicker };
