// Each file in native/ stands in for native code. Its `modules` become native modules by their names.
const { readdirSync } = require('node:fs');
const path = require('node:path');
const { NativeModules } = require('react-native');

const folder = path.join(__dirname, '../native');
for (const file of readdirSync(folder)) {
  Object.assign(NativeModules, require(path.join(folder, file)).modules);
}
