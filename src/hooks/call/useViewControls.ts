import ScreenShare from 'lucide-react-native/icons/screen-share';
import ScreenShareOff from 'lucide-react-native/icons/screen-share-off';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Trash from 'lucide-react-native/icons/trash-2';
import { undoMark } from '../../redux/call/marks';
import { nextToUndo, standingMarks } from '../../redux/slices/board';
import { startScreenShare } from '../../services/call/outgoing';
import { device } from '../../services/environment';
import { notify } from '../../services/notices';
import type { Control } from '../../types/control';
import { available } from '../../utils/controls';
import { usePenControls } from '../marks/usePenControls';
import { useSelect, useSend } from '../useStore';
import { useWatched } from '../useWatched';
import { useCall, usePowers, useSessionPart } from './useCall';

/** The buttons that work on the large tile: the drawing tools, freeze and screen share. */
export function useViewControls(askToClear: () => void): Control[] {
  const call = useCall();
  const send = useSend();
  const freeze = useSessionPart(session => session.freeze);
  const { isHost } = usePowers();
  const frozen = !!useWatched(call.freezer.shown);
  const hasPicture = !!useWatched(call.anchoring.picture);
  const sharing = !!useWatched(call.media.state).screen;
  const canUndo = useSelect(
    state => !!nextToUndo(state, frozen ? 'frozen' : 'live'),
  );
  const hasMarks = useSelect(state => standingMarks(state).length > 0);
  const frozenBy = useSelect(
    state => freeze && state.call.participants[freeze.byId]?.name,
  );

  function unfreeze() {
    if (freeze && freeze.byId !== call.seat.uid && !isHost) {
      notify(`Only ${frozenBy} or the host can unfreeze.`);
    } else {
      call.freezer.unfreeze().catch(call.report);
    }
  }

  return available([
    ...usePenControls(() => send(undoMark(call)), canUndo),
    {
      id: 'freeze',
      icon: Snowflake,
      shortcut: 'f',
      ...(frozen
        ? { label: 'Unfreeze', state: 'alert', onPress: unfreeze }
        : {
            label: 'Freeze',
            disabled: !hasPicture,
            onPress: () => call.freezer.freeze().catch(call.report),
          }),
    },
    {
      id: 'clear',
      label: 'Clear marks',
      icon: Trash,
      disabled: !hasMarks,
      onPress: askToClear,
    },
    !!device().captureScreen &&
      (sharing
        ? {
            id: 'screen',
            label: 'Stop sharing',
            caption: 'Stop',
            icon: ScreenShareOff,
            state: 'alert',
            onPress: () => call.media.setScreen(null),
          }
        : {
            id: 'screen',
            label: 'Share screen',
            caption: 'Share',
            icon: ScreenShare,
            onPress: () =>
              startScreenShare(call.seat, call.media).catch(call.report),
          }),
  ]);
}
