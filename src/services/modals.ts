/** What iOS is presenting for the app, since it presents one thing at a time. `Layer` keeps it up to date. */
export const modals = { open: 0, closedAt: 0 };

/** How long iOS takes to put away a modal or a picker. */
export const DISMISSAL_MS = 450;
