import { test, type Browser } from '@playwright/test';
import { openApp, type App, type AppOptions } from './app';
import { reviewApps } from './fixtures';

/** Like the `open` fixture, for a group of tests that share one call because it is costly to set up. */
export function shareApps() {
  const apps: App[] = [];
  let shared: Browser;
  test.describe.configure({ mode: 'serial' });
  test.beforeAll(({ browser }) => {
    shared = browser;
  });
  test.afterEach(() => reviewApps(apps));
  test.afterAll(() => Promise.all(apps.map(app => app.context().close())));
  return async (options: AppOptions) => {
    const app = await openApp(shared, options);
    apps.push(app);
    return app;
  };
}
