const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const loadSqlite = require('sql.js');

let engines;

/** Gives tests real Skia and real SQLite, each compiled once per worker, outside Jest's sandbox. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    engines ??= Promise.all([loadCanvasKit(), loadSqlite()]);
    const [CanvasKit, SQL] = await engines;
    Object.assign(this.global, { CanvasKit, SQL });
  }
};
