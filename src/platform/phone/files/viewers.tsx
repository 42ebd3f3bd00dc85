import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import Pdf from 'react-native-pdf';
import Video, {
  type ReactVideoSource,
  type VideoRef,
} from 'react-native-video';
import { GRANT_MARGIN_MS } from '../../../../core/media/limits';
import { FILL } from '../../../constants/theme';
import type {
  PdfViewProps,
  PlayerViewProps,
  Viewers,
} from '../../../types/files';
import { transferBroken } from '../../../utils/transfer';

function PdfView({ address, onError }: PdfViewProps) {
  return (
    <Pdf
      source={{ uri: address }}
      trustAllCerts={false}
      fitPolicy={0}
      onError={onError}
      style={FILL}
    />
  );
}

function PlayerView({
  ref,
  grant,
  paused,
  muted,
  onPosition,
  onWaiting,
  onEnd,
  onError,
}: PlayerViewProps) {
  const video = useRef<VideoRef>(null);
  const position = useRef(0);
  const loaded = useRef(false);
  const [source, setSource] = useState<ReactVideoSource>();
  const fail = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    seek(positionMs) {
      position.current = positionMs;
      // No tolerance, since a mark belongs to one frame.
      video.current?.seek(positionMs / 1000, 0);
    },
  }));

  // The player holds on to its headers, so a new grant is a new source that starts where the last one was.
  useEffect(() => {
    let open = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const renew = () =>
      grant().then(
        ({ url, headers, expiresAt }) => {
          if (open) {
            loaded.current = false;
            setSource({ uri: url, headers, type: 'mp4' });
            if (Number.isFinite(expiresAt)) {
              timer = setTimeout(
                renew,
                expiresAt - Date.now() - GRANT_MARGIN_MS / 2,
              );
            }
          }
        },
        error => open && fail(error),
      );
    void renew();
    return () => {
      open = false;
      clearTimeout(timer);
    };
  }, [grant]);

  return source ? (
    <Video
      ref={video}
      source={source}
      paused={paused}
      muted={muted}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={FILL}
      onLoad={() => {
        loaded.current = true;
        video.current?.seek(position.current / 1000, 0);
        onWaiting(false);
      }}
      onProgress={({ currentTime }) => {
        if (loaded.current) {
          position.current = currentTime * 1000;
          onPosition(position.current);
        }
      }}
      onBuffer={({ isBuffering }) => onWaiting(isBuffering)}
      onEnd={onEnd}
      onError={({ error }) => onError(transferBroken(error))}
    />
  ) : null;
}

export const viewers: Viewers = { PdfView, PlayerView };
