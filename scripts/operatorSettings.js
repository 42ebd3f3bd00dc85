const { existsSync } = require('node:fs');
const path = require('node:path');

const file = path.join(__dirname, '../.env');

/** The environment, with what it lacks filled in from the project's .env file. */
exports.operatorSettings = () => {
  if (existsSync(file)) {
    process.loadEnvFile(file);
  }
  return process.env;
};
