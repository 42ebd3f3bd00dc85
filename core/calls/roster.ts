import type { Roster, Seat, Session } from './model';

export type SeatEntry = Seat & { joinId: string };

export const seatsOf = (roster: Roster): SeatEntry[] =>
  Object.entries(roster)
    .map(([joinId, seat]) => ({ ...seat, joinId }))
    .sort((a, b) => a.rank - b.rank);

/** Everyone but recorders, in order of arrival. */
export const peopleOf = (roster: Roster) =>
  seatsOf(roster).filter(seat => seat.standing !== 'recorder');

export const seatOf = (roster: Roster, uid: string | null) =>
  seatsOf(roster).find(seat => seat.uid === uid);

/** The roster that a join should lead to. Of the new seat, only its owner and its coming last are known. */
export function rosterAfterJoin(
  roster: Roster,
  joinId: string,
  uid: string,
): Roster {
  const others = Object.entries(roster).filter(([, seat]) => seat.uid !== uid);
  return {
    ...Object.fromEntries(others),
    [joinId]: {
      uid,
      standing: 'guest',
      platform: 'pc',
      hasCamera: false,
      order: Infinity,
      rank: Infinity,
    },
  };
}

/** A screen share, else the chosen camera, else the first phone's, else anyone's. */
export function pickPresenter({
  roster,
  screenId,
  chosenId,
}: Pick<Session, 'roster' | 'screenId' | 'chosenId'>) {
  const people = peopleOf(roster);
  const preferences: ((seat: Seat) => boolean)[] = [
    seat => seat.uid === screenId,
    seat => seat.uid === chosenId,
    seat => seat.hasCamera && seat.platform !== 'pc',
    seat => seat.hasCamera,
    seat => seat.platform !== 'pc',
  ];
  return (
    (
      preferences.map(prefers => people.find(prefers)).find(Boolean) ??
      people[0]
    )?.uid ?? null
  );
}
