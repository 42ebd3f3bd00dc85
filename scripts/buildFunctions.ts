import path from 'node:path';
import { bundleBackend } from './functionsBundle';

const DEPLOYED_NODE = '24';
const root = path.join(__dirname, '..');

void bundleBackend(
  path.join(root, 'backend/index.ts'),
  path.join(root, 'dist'),
  DEPLOYED_NODE,
);
