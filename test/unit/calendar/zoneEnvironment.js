const { TestEnvironment } = require('jest-environment-node');

/** Gives tests `travelTo(zone)`. Their own `process.env` is a copy, so setting TZ there moves no clock. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.homeZone = process.env.TZ;
    this.global.travelTo = (zone) => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (this.homeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.homeZone;
    await super.teardown();
  }
};
