import { test as base, expect } from '@playwright/test';
import { newTeam } from '../people';
import { openApp, type App, type AppOptions } from './app';
import { joinByCode, startCall } from './call';
import { aimCamera } from './marks';

interface Fixtures {
  team: Awaited<ReturnType<typeof newTeam>>;
  /** Opens the app for one more person. The test fails if that page logs an error. */
  open(options?: AppOptions): Promise<App>;
  /** A live call: the worker, its host, holds a phone still, and the expert on a PC sees the picture. */
  call: { worker: App; expert: App; code: string; sessionId: string };
}

/** Fails a test whose pages logged errors, and adds the state of its pages to any failure. */
export async function reviewApps(apps: App[]) {
  expect.soft(apps.flatMap(app => app.problems)).toEqual([]);
  if (base.info().errors.length > 0 && apps.length > 0) {
    const states = await Promise.all(apps.map(app => app.describe()));
    throw new Error(['The pages at that failure:', ...states].join('\n'));
  }
}

export const test = base.extend<Fixtures>({
  team: async ({}, provide) => provide(await newTeam()),

  async open({ browser }, provide) {
    const apps: App[] = [];
    await provide(async options => {
      const app = await openApp(browser, options);
      apps.push(app);
      return app;
    });
    await reviewApps(apps).finally(() =>
      Promise.all(apps.map(app => app.context().close())),
    );
  },

  async call({ open, team }, provide) {
    const [worker, expert] = await Promise.all([
      open({ as: team.worker }),
      open({ as: team.expert, on: 'pc' }),
    ]);
    await aimCamera(worker, {});
    const started = await startCall(worker);
    await joinByCode(expert, started.code);
    await provide({ worker, expert, ...started });
  },
});

export { expect };
