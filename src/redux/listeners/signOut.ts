import { clearCopies } from '../../services/copies';
import { device } from '../../services/environment';
import { isSignOut } from '../slices/account';
import type { StartListening } from '../store';

export function clearOnSignOut(listen: StartListening) {
  listen({ matcher: isSignOut, effect: clearCopies });
  listen({ matcher: isSignOut, effect: () => device().keyStore.clear() });
}
