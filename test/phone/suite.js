// Loading the app takes seconds, so all *.test.tsx files here share one environment for each platform.
// Run one with `npm run test:phone -- -t '^NAME '`.
/* eslint-env jest */
const { readdirSync } = require('node:fs');

require('./harness/lifecycle');

for (const file of readdirSync(__dirname)) {
  const [, name] = /^(.+)\.test\.tsx?$/.exec(file) ?? [];
  if (name) {
    describe(name, () => {
      require(`./${file}`);
    });
  }
}
