import { clearCopies } from '../../services/copies';
import { isSignOut } from '../slices/account';
import type { StartListening } from '../store';

export function clearOnSignOut(listen: StartListening) {
  listen({ matcher: isSignOut, effect: clearCopies });
}
