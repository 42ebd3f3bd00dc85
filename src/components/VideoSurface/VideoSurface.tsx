import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import type { Item } from '../../../core/media/model';
import { FILL } from '../../constants/theme';
import { useGrants } from '../../hooks/media/useAddress';
import { device } from '../../services/environment';
import type { PlayerHandle } from '../../types/files';
import { describeError, isUnreachable } from '../../utils/errors';
import { ViewerStatus } from '../MediaViewer/ViewerStatus';

const RETRY_MS = 5000;

interface Props {
  ref: Ref<PlayerHandle>;
  item: Item;
  paused: boolean;
  muted: boolean;
  onPosition(positionMs: number): void;
  onEnd(): void;
  /** Lays out the picture, and over it the spinner or the failure, which must take touches. */
  children(video: ReactNode, status: ReactNode): ReactNode;
}

/** A video's picture and sound, without controls. It renews its grant, and resumes where a failure stopped it. */
export function VideoSurface({
  ref,
  item,
  paused,
  muted,
  onPosition,
  onEnd,
  children,
}: Props) {
  const { PlayerView } = device().viewers;
  const grant = useGrants(item);
  const player = useRef<PlayerHandle>(null);
  const position = useRef(0);
  const [waiting, setWaiting] = useState(true);
  const [failure, setFailure] = useState<{ words: string; passing: boolean }>();
  const retry = () => setFailure(undefined);

  useImperativeHandle(ref, () => ({
    seek(positionMs) {
      position.current = positionMs;
      player.current?.seek(positionMs);
    },
  }));

  useEffect(() => {
    if (failure?.passing) {
      const timer = setTimeout(retry, RETRY_MS);
      return () => clearTimeout(timer);
    }
    if (position.current > 0) {
      player.current?.seek(position.current);
    }
  }, [failure]);

  return children(
    <View testID="video" style={FILL}>
      {!failure && (
        <PlayerView
          ref={player}
          grant={grant}
          paused={paused}
          muted={muted}
          onPosition={positionMs => {
            position.current = positionMs;
            onPosition(positionMs);
          }}
          onWaiting={setWaiting}
          onEnd={onEnd}
          onError={error => {
            setWaiting(true);
            setFailure({
              words: describeError(error),
              passing: isUnreachable(error),
            });
          }}
        />
      )}
    </View>,
    waiting && <ViewerStatus error={failure?.words} retry={retry} />,
  );
}
