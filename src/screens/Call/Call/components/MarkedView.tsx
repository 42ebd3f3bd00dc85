import type { ReactNode } from 'react';
import { MarkCanvas } from '../../../../components/MarkCanvas/MarkCanvas';
import { StillView } from '../../../../components/StillView/StillView';
import { FILL } from '../../../../constants/theme';
import type { Person } from '../../../../hooks/call/usePeople';
import { useStage } from '../../../../hooks/call/useStage';
import { device } from '../../../../services/environment';
import { NamedPointers } from './NamedPointers';
import { NoPicture } from './NoPicture';
import { OutOfSight } from './OutOfSight';

/** Gives the video a place to play in until its first frame tells its shape. */
const UNKNOWN_PICTURE = { width: 16, height: 9 };

/** The presenter's picture with everyone's marks. `children` lie on top and do not follow the ink's updates. */
export function MarkedView({
  presenter,
  children,
}: {
  presenter?: Person;
  children: ReactNode;
}) {
  const {
    editor,
    track,
    held,
    frozen,
    picture,
    mirrored,
    tracking,
    marks,
    sightings,
  } = useStage(presenter);
  const { VideoView } = device();
  return (
    <MarkCanvas
      asCard
      picture={picture ?? UNKNOWN_PICTURE}
      marks={picture ? marks : []}
      sightings={sightings}
      editor={picture ? editor : undefined}
      pinnable={tracking}
      mirrored={mirrored}
      zoomable={!!frozen}
      overlay={
        <>
          {picture ? (
            <NamedPointers />
          ) : (
            presenter && <NoPicture presenter={presenter} />
          )}
          {picture && tracking && (
            <OutOfSight
              marks={marks}
              sightings={sightings}
              mirrored={mirrored}
              onClear={ids => editor.erase(ids)}
            />
          )}
          {children}
        </>
      }
    >
      {track && (
        <VideoView
          track={track}
          mirrored={mirrored}
          fit="contain"
          held={held?.frame}
          style={FILL}
        />
      )}
      {frozen && <StillView still={frozen.still} label="The frozen view" />}
    </MarkCanvas>
  );
}
