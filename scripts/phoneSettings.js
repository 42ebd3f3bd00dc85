// The settings that a phone release is built with, from the environment or a .env file.
const { existsSync } = require('node:fs');
const path = require('node:path');

const NAMES = ['APP_URL', 'FIREBASE_PROJECT_ID', 'FIREBASE_API_KEY'];

const file = path.join(__dirname, '../.env');
if (existsSync(file)) {
  process.loadEnvFile(file);
}

module.exports = Object.fromEntries(
  NAMES.map(name => [name, process.env[name] ?? '']),
);
