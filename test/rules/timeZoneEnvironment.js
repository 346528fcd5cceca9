const { TestEnvironment } = require("jest-environment-node");

/** A test sees only a copy of process.env, so the time zone has to be set from outside it. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (this.originalZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalZone;
    await super.teardown();
  }
};
