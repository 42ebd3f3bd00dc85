import type { Manual, Step } from './model';

export type Draft = Pick<Manual, 'title' | 'steps'>;

const FIELDS = ['text', 'mediaId'] as const;

const sameStep = (a: Step, b: Step) =>
  FIELDS.every(field => a[field] === b[field]);

export const sameDraft = (a: Draft, b: Draft) =>
  a.title === b.title &&
  a.steps.length === b.steps.length &&
  a.steps.every(
    (step, index) =>
      step.id === b.steps[index].id && sameStep(step, b.steps[index]),
  );

const idsOf = ({ steps }: Draft) => steps.map(step => step.id);

function wasReordered(base: Draft, edited: Draft) {
  const shared = (a: Draft, b: Draft) =>
    idsOf(a).filter(id => idsOf(b).includes(id));
  return shared(base, edited).join() !== shared(edited, base).join();
}

/** Every id of both lists in the order of the first. The second's own stay behind their neighbours. */
function weave(first: string[], second: string[]) {
  const order = [...first];
  second.forEach((id, index) => {
    if (!order.includes(id)) {
      order.splice(order.indexOf(second[index - 1]) + 1, 0, id);
    }
  });
  return order;
}

/** One version of a step if the edits agree, both if they clash, and none if it was only removed. */
function versionsOf(base?: Step, mine?: Step, theirs?: Step): Step[] {
  if (!mine || !theirs) {
    const kept = mine ?? theirs;
    return kept && !(base && sameStep(base, kept)) ? [kept] : [];
  }
  const [forText, forMedia] = FIELDS.map(field => {
    if (mine[field] === theirs[field] || mine[field] === base?.[field]) {
      return theirs;
    }
    return theirs[field] === base?.[field] ? mine : null;
  });
  return forText && forMedia
    ? [{ ...forMedia, text: forText.text }]
    : [theirs, mine];
}

/**
 * Joins two admins' edits of `base` without losing what either wrote. Where both changed
 * one step, both versions stay, and `clashIds` names mine. `lostTitle` is theirs, if both changed it.
 */
export function mergeDrafts(
  base: Draft,
  mine: Draft,
  theirs: Draft,
  newId: () => string,
) {
  const order = wasReordered(base, mine)
    ? weave(idsOf(mine), idsOf(theirs))
    : weave(idsOf(theirs), idsOf(mine));
  const clashIds: string[] = [];
  const steps = order.flatMap(id => {
    const within = (draft: Draft) => draft.steps.find(step => step.id === id);
    const versions = versionsOf(within(base), within(mine), within(theirs));
    if (versions.length === 2) {
      versions[1] = { ...versions[1], id: newId() };
      clashIds.push(versions[1].id);
    }
    return versions;
  });
  const title = mine.title === base.title ? theirs.title : mine.title;
  const lostTitle = [base.title, title].includes(theirs.title)
    ? undefined
    : theirs.title;
  return { draft: { title, steps }, clashIds, lostTitle };
}
