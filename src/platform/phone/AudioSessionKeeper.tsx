import Video from 'react-native-video';
import { useWatched } from '../../hooks/useWatched';
import { inCall } from './callMode';

// Not `display: 'none'`, which would make no native view.
const UNSEEN = { position: 'absolute', width: 0, height: 0 } as const;

/**
 * On iOS, react-native-video ends the audio session when its last player closes, even if told
 * to leave the session alone. A call shares that session, so an empty player stays open through it.
 */
export function AudioSessionKeeper() {
  return useWatched(inCall) ? (
    <Video testID="audio-session-keeper" paused muted style={UNSEEN} />
  ) : null;
}
