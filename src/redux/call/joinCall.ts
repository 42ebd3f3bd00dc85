import { createWatchable, type Watchable } from '../../../core/emitter';
import type { PreparedJoin } from '../../services/call/admission';
import { connect, type Connection } from '../../services/call/connection';
import { watchParticipants } from '../../services/call/sessionDocuments';
import { playVoices } from '../../services/call/voices';
import { Anchoring } from '../../services/marks/anchoring';
import { watchMarks } from '../../services/marks/annotations';
import { Freezer } from '../../services/marks/freezer';
import { sharePointers, type Pointers } from '../../services/marks/pointers';
import { Sharpener } from '../../services/marks/sharpener';
import {
  freezeEnded,
  marksHidden,
  marksStored,
  sketchDropped,
  sketched,
  timePassed,
} from '../slices/board';
import {
  callJoined,
  callLeft,
  participantsChanged,
  reconnectingChanged,
  sessionChanged,
} from '../slices/call';
import type { Dispatch, Thunk } from '../store';

const LAPSE_CHECK_MS = 1000;
const HEAD_START_MS = 1000;
const FIRST_PAINT_MS = 50;

/** A joined call with everything that works on its large tile. */
export interface LiveCall extends Connection {
  anchoring: Anchoring;
  sharpener: Sharpener;
  freezer: Freezer;
  pointers: Pointers;
  /** The first picture has come, or has had its head start. */
  underway: Watchable<boolean>;
}

/** Firestore's listeners share one stream, where an answer would queue behind marks and chat. */
function giveHeadStart(
  { seat, session, onOver }: Connection,
  { picture }: Anchoring,
) {
  const underway = createWatchable(false);
  const begin = () => underway.set(true);
  const presenting = session.get().presenterId === seat.uid;
  const timers = [setTimeout(begin, presenting ? 0 : HEAD_START_MS)];
  const stopWaiting = picture.subscribe(() => {
    stopWaiting();
    timers.push(setTimeout(begin, FIRST_PAINT_MS));
  });
  onOver(() => timers.forEach(timer => clearTimeout(timer)));
  return underway;
}

function watchStored(
  { seat, joinedAt, report, onOver }: Connection,
  dispatch: Dispatch,
) {
  onOver(
    watchParticipants(
      seat.sessionId,
      people => dispatch(participantsChanged(people)),
      report,
    ),
  );
  onOver(
    watchMarks(
      seat.sessionId,
      joinedAt,
      marks => dispatch(marksStored(marks)),
      report,
    ),
  );
}

function feedBoard({ mesh, session, onOver }: Connection, dispatch: Dispatch) {
  mesh.messages.subscribe((authorId, message) => {
    if (message.kind === 'ink') {
      dispatch(
        sketched({
          mark: { ...message.mark, authorId },
          offset: message.offset,
          heardAt: Date.now(),
        }),
      );
    } else if (message.kind === 'drop') {
      dispatch(sketchDropped({ id: message.id, authorId }));
    } else if (message.kind === 'hide') {
      dispatch(marksHidden({ ids: message.ids, heardAt: Date.now() }));
    }
  });
  const timer = setInterval(
    () => dispatch(timePassed(Date.now())),
    LAPSE_CHECK_MS,
  );
  onOver(() => clearInterval(timer));

  let freezeId = session.get().freeze?.id;
  session.subscribe(({ freeze }) => {
    if (freezeId && freezeId !== freeze?.id) {
      dispatch(freezeEnded(freezeId));
    }
    freezeId = freeze?.id;
  });
}

/** Joins a call and keeps the store in step with it until it is over. */
export const joinCall =
  (prepared: PreparedJoin, title?: string): Thunk<Promise<LiveCall>> =>
  async dispatch => {
    const call = await connect(prepared, title);
    const { seat, session, onOver } = call;

    dispatch(
      callJoined({
        ...seat,
        session: session.get(),
        clockOffset: call.joinedAt - Date.now(),
      }),
    );
    session.subscribe(latest => dispatch(sessionChanged(latest)));
    call.reconnecting.subscribe(reconnecting =>
      dispatch(reconnectingChanged(reconnecting)),
    );
    dispatch(participantsChanged(call.met));
    onOver(playVoices(call.mesh));
    feedBoard(call, dispatch);
    onOver(() => dispatch(callLeft()));

    const anchoring = new Anchoring(call);
    const sharpener = new Sharpener(call, anchoring);
    const underway = giveHeadStart(call, anchoring);
    underway.subscribe(() => watchStored(call, dispatch));
    return {
      ...call,
      underway,
      anchoring,
      sharpener,
      freezer: new Freezer(call, anchoring, sharpener),
      pointers: sharePointers(call),
    };
  };
