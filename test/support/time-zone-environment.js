const { TestEnvironment } = require('jest-environment-node');

const ownZone = process.env.TZ;

/** Gives tests `setTimeZone`. Inside Jest's sandbox, `process.env` is a copy that dates do not follow. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => void (process.env.TZ = zone);
  }

  async teardown() {
    if (ownZone) process.env.TZ = ownZone;
    else delete process.env.TZ;
    await super.teardown();
  }
};
