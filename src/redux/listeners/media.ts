import {
  clearDownloads,
  trimEarlierDownloads,
} from '../../services/media/downloads';
import { forgetItems } from '../../services/media/items';
import { cancelSavings } from '../../services/media/saving';
import {
  resumeUploads,
  retryStalledUploads,
  suspendUploads,
} from '../../services/media/uploads';
import { notifyError } from '../../services/notices';
import { accountChanged, isSignOut } from '../slices/account';
import { onlineChanged } from '../slices/connectivity';
import type { StartListening } from '../store';

/** Runs a member's uploads while they are signed in, and leaves none of the gallery behind after. */
export function tendMedia(listen: StartListening) {
  listen({
    actionCreator: accountChanged,
    effect({ payload }, { getOriginalState }) {
      if (
        payload.status === 'member' &&
        getOriginalState().account.status !== 'member'
      ) {
        void trimEarlierDownloads();
        resumeUploads(payload.member.id).catch(notifyError);
      }
    },
  });
  listen({
    actionCreator: onlineChanged,
    effect: ({ payload: online }) =>
      online ? retryStalledUploads() : undefined,
  });
  listen({
    matcher: isSignOut,
    effect() {
      forgetItems();
      cancelSavings();
      clearDownloads();
      return suspendUploads();
    },
  });
}
