import { recordingNews } from '../../../core/recording/news';
import { notify, notifyError } from '../../services/notices';
import { Problem } from '../../utils/errors';
import { sessionChanged } from '../slices/call';
import type { StartListening } from '../store';

/** Nobody is recorded unawares, or believes that they are when they are not. */
export function announceRecordings(listen: StartListening) {
  listen({
    actionCreator: sessionChanged,
    effect({ payload }, { getOriginalState }) {
      const before = getOriginalState().call.session ?? payload;
      for (const { text, alarming } of recordingNews(
        before.recordings,
        payload.recordings,
      )) {
        if (alarming) {
          notifyError(new Problem(text));
        } else {
          notify(text);
        }
      }
    },
  });
}
