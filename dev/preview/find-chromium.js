const { execSync } = require('node:child_process');

// The headless shell needs about half the processor time of the full browser.
const LOOKUP_COMMAND = 'command -v chromium-headless-shell || command -v chromium';

/** Returns `CHROMIUM_PATH`, or the path of the Chromium on `PATH`. */
function findChromium() {
  return process.env.CHROMIUM_PATH ?? execSync(LOOKUP_COMMAND, { encoding: 'utf8' }).trim();
}

module.exports = { findChromium };
