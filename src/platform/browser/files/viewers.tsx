import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type {
  PdfViewProps,
  PlayerViewProps,
  Viewers,
} from '../../../types/files';
import { transferBroken } from '../../../utils/transfer';
import { openStream } from './streams';

const WHOLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
} as const;

function PdfView({ address, title }: PdfViewProps) {
  return (
    <iframe
      src={`${address}#navpanes=0&view=FitH`}
      title={title}
      style={WHOLE}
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
  const video = useRef<HTMLVideoElement>(null);
  const [source, setSource] = useState<string>();
  const fail = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    seek(positionMs) {
      video.current!.currentTime = positionMs / 1000;
    },
  }));

  useEffect(() => {
    const closed = new AbortController();
    const report = (error: unknown) => closed.signal.aborted || fail(error);
    openStream(grant, report, closed.signal).then(setSource, report);
    return () => closed.abort();
  }, [grant]);

  useEffect(() => {
    if (paused) {
      video.current!.pause();
    } else if (source) {
      // Pausing before the first frame rejects the play.
      video
        .current!.play()
        .catch(error => error.name === 'NotAllowedError' && fail(error));
    }
  }, [paused, source]);

  return (
    <video
      ref={video}
      src={source}
      muted={muted}
      playsInline
      preload="auto"
      style={WHOLE}
      onTimeUpdate={event => onPosition(event.currentTarget.currentTime * 1000)}
      onWaiting={() => onWaiting(true)}
      onLoadedMetadata={() => onWaiting(false)}
      onCanPlay={() => onWaiting(false)}
      onEnded={onEnd}
      onError={event => onError(transferBroken(event.currentTarget.error))}
    />
  );
}

export const viewers: Viewers = {
  PlayerView,
  ...(navigator.pdfViewerEnabled && { PdfView }),
};
