// The settings that a phone release is built with, from the environment or a .env file.
const { operatorSettings } = require('./operatorSettings');

const NAMES = ['APP_URL', 'FIREBASE_PROJECT_ID', 'FIREBASE_API_KEY'];

module.exports = Object.fromEntries(
  NAMES.map(name => [name, operatorSettings()[name] ?? '']),
);
