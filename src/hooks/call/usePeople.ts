import { useMemo } from 'react';
import type { DevicePlatform, MediaStatus } from '../../../core/calls/model';
import { peopleOf } from '../../../core/calls/roster';
import type { LinkState } from '../../../core/peer/link';
import type { Track } from '../../../core/peer/rtc';
import { statusOf } from '../../services/call/localMedia';
import { useOwnName } from '../useAccount';
import { useSelect } from '../useStore';
import { useWatched } from '../useWatched';
import { useCall, useSession } from './useCall';

export interface Person extends MediaStatus {
  uid: string;
  name: string;
  platform: DevicePlatform;
  isMe: boolean;
  isGuest: boolean;
  isHost: boolean;
  presenting: boolean;
  sharingScreen: boolean;
  speaking: boolean;
  link: LinkState;
  /** Their camera or screen, if it gives a picture. */
  video: Track | null;
  mirrored: boolean;
}

/** Everyone in the call, in order of arrival. */
export function usePeople(): Person[] {
  const { seat: mine, mesh, media } = useCall();
  const session = useSession();
  const participants = useSelect(state => state.call.participants);
  const peers = useWatched(mesh.peers);
  const local = useWatched(media.state);
  const ownName = useOwnName();

  return useMemo(
    () =>
      peopleOf(session.roster).map(({ uid, standing, platform, hasCamera }) => {
        const isMe = uid === mine.uid;
        const peer = peers.find(each => each.uid === uid);
        const assumed = {
          micOn: true,
          cameraOn: hasCamera,
          camera: 'none',
          paused: false,
        };
        const status = isMe
          ? statusOf(local)
          : (participants[uid]?.status ?? assumed);
        const sharingScreen = session.screenId === uid;
        const track = isMe
          ? (sharingScreen ? local.screen : local.camera)?.track
          : peer?.video;
        return {
          ...status,
          uid,
          name: participants[uid]?.name ?? (isMe ? ownName : ''),
          platform,
          isMe,
          isGuest: standing === 'guest',
          isHost: session.hostId === uid,
          presenting: session.presenterId === uid,
          sharingScreen,
          speaking:
            status.micOn &&
            (isMe ? peers.some(each => each.iSpeak) : !!peer?.theySpeak),
          link: isMe ? 'connected' : (peer?.state ?? 'connecting'),
          video:
            sharingScreen || (status.cameraOn && !status.paused)
              ? (track ?? null)
              : null,
          mirrored: isMe && !sharingScreen && !!local.camera?.mirrored,
        };
      }),
    [session, participants, peers, local, mine.uid, ownName],
  );
}
