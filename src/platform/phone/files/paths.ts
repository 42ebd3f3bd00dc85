import { exists, unlink } from '@dr.pogodin/react-native-fs';

export const pathOf = (address: string) =>
  decodeURIComponent(address.replace(/^file:\/*/, '/'));

export const addressOf = (path: string) =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export async function removeIfThere(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}
