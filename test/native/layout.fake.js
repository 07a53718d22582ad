// A long list draws no row until it has been measured, which the New Architecture does at once when asked.
const nativeMethods = require('@react-native/jest-preset/jest/MockNativeMethods').default;

const WIDTH = 390;
const SCREEN_HEIGHT = 800;
const ROW_HEIGHT = 100;

/** Every view is at the window's corner. One that scrolls or fills its parent is as high as the screen. */
function measure(callback) {
  const fills = 'scrollTo' in this || this.props.style?.flex === 1;
  callback(0, 0, WIDTH, fills ? SCREEN_HEIGHT : ROW_HEIGHT, 0, 0);
}

beforeEach(() => {
  nativeMethods.measure.mockImplementation(measure);
});
