import type { ComponentType } from 'react';
import type { CallPreview } from '../../../../core/calls/api';
import { CallUnavailable } from '../../../components/CallUnavailable/CallUnavailable';
import { DarkArea } from '../../../components/DarkArea/DarkArea';
import { CallContext } from '../../../hooks/call/useCall';
import { useCallPreview } from '../../../hooks/call/useCallPreview';
import { useRoom } from '../../../hooks/call/useRoom';
import { useLoaded } from '../../../hooks/useLoaded';
import type { LocalMedia } from '../../../services/call/localMedia';
import type { CallEnding } from '../../../types/call';
import { LobbyScreen, type LobbyProps } from '../Lobby/LobbyScreen';

interface Props extends Pick<LobbyProps, 'InviteSheet'> {
  sessionId: string;
  token?: string;
  /** Gives the call screen for this kind of user. It loads while they are in the Lobby. */
  loadCall(): Promise<ComponentType>;
  /** Shown in the Lobby of a self-assistance. */
  SelfCheck?: ComponentType<{ sessionId: string; media: LocalMedia }>;
  /** They turned back before joining. */
  onBack(): void;
  onOver(ending: CallEnding & Pick<CallPreview, 'kind'>): void;
}

type OpenProps = Props & { preview: CallPreview };

function LobbyOrCall({
  preview,
  loadCall,
  SelfCheck,
  InviteSheet,
  onBack,
  media,
  call,
  join,
}: OpenProps & ReturnType<typeof useRoom> & { media: LocalMedia }) {
  const screen = useLoaded(loadCall);
  const Call = screen.value;
  if (screen.error || (call && !Call)) {
    return <CallUnavailable lookUp={screen} onBack={onBack} />;
  }
  if (call && Call) {
    return (
      <CallContext value={call}>
        <Call />
      </CallContext>
    );
  }
  return (
    <LobbyScreen
      preview={preview}
      media={media}
      onJoin={title => join(media, title)}
      onBack={onBack}
      InviteSheet={InviteSheet}
    >
      {SelfCheck && preview.kind === 'self' && (
        <SelfCheck sessionId={preview.sessionId} media={media} />
      )}
    </LobbyScreen>
  );
}

function OpenRoom(props: OpenProps) {
  const { preview, token, onOver } = props;
  const { media, ...room } = useRoom({ preview, token }, ending =>
    onOver({ ...ending, kind: preview.kind }),
  );
  return media && <LobbyOrCall {...props} {...room} media={media} />;
}

/** The Lobby and then the call. They share a route, so the camera runs on and a reload returns to the Lobby. */
export function Room(props: Props) {
  const { sessionId, token, onBack } = props;
  const { preview, lookUp } = useCallPreview(sessionId, token);
  return (
    <DarkArea>
      {preview ? (
        <OpenRoom {...props} preview={preview} />
      ) : (
        <CallUnavailable lookUp={lookUp} onBack={onBack} />
      )}
    </DarkArea>
  );
}
