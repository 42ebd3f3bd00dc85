import type {
  Browser,
  BrowserContextOptions,
  CDPSession,
  Page,
} from '@playwright/test';
import { originOf } from '../../../dev/addresses';
import { PASSWORD } from '../../../dev/logins';
import { currentStack } from '../../../dev/stack/stack';
import { removeDeadListeners } from './listeners';
import { witness } from './witness';

export const SCREENS = {
  phone: {
    viewport: { width: 390, height: 844 },
    platform: 'android',
    scene: '360x640@15',
  },
  small: {
    viewport: { width: 360, height: 640 },
    platform: 'android',
    scene: '360x640@15',
  },
  landscape: {
    viewport: { width: 844, height: 390 },
    platform: 'ios',
    scene: '640x360@15',
  },
  pc: {
    viewport: { width: 1440, height: 900 },
    platform: 'pc',
    scene: '320x180@5',
  },
};

export interface AppOptions extends BrowserContextOptions {
  /** Starts signed in as this member. */
  as?: { email: string };
  on?: keyof typeof SCREENS;
  path?: string;
  /** The scene camera's format, or null for the browser's own camera. */
  scene?: string | null;
  /** Runs before the app loads. */
  prepare?(page: Page): Promise<unknown>;
}

export type App = Page & {
  /** Shapes this page's HTTP and WebRTC traffic. With no conditions, the network is good again. */
  setNetwork(conditions?: object): Promise<unknown>;
  /** With a second session, a reload would lose the network's conditions. */
  devTools: CDPSession;
  /** Uncaught errors and console errors. */
  problems: string[];
  /** What the page shows, has warned of and still waits for. */
  describe(): Promise<string>;
};

export const CUT = { offline: true, packetLoss: 100 };

/** Opens the app in a browser context of its own, as one person on one device. */
export async function openApp(
  browser: Browser,
  options: AppOptions = {},
): Promise<App> {
  const {
    as,
    on = 'phone',
    path = '/',
    scene = SCREENS[on].scene,
    prepare,
    ...rest
  } = options;
  const { viewport, platform } = SCREENS[on];
  const context = await browser.newContext({
    baseURL: originOf(currentStack(), 'app'),
    viewport,
    permissions: ['camera', 'microphone', 'clipboard-read', 'clipboard-write'],
    ...rest,
  });
  const page = await context.newPage();
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    // Chromium logs every refused or cut request, and Firestore being offline. Tests cause both.
    if (
      message.type() === 'error' &&
      !/Failed to load resource|Could not reach Cloud Firestore/.test(
        message.text(),
      )
    ) {
      problems.push(message.text());
    }
  });

  const name = String(
    new URLSearchParams({
      platform,
      ...(as && { login: as.email }),
      ...(scene && { scene }),
    }),
  );
  await page.addInitScript(`
    if (window === top) window.name = ${JSON.stringify(name)};
    // tsx wraps the functions that benchmarks evaluate in a call to this.
    window.__name = target => target;
    window.connections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        window.connections.push(this);
      }
    };
  `);

  // Conditions reach WebRTC only if some were set before it started. They also make a
  // browser with no network but loopback count as online.
  const session = await context.newCDPSession(page);
  await session.send('Network.enable');
  const setNetwork = (conditions = {}) =>
    session.send('Network.emulateNetworkConditions', {
      offline: false,
      latency: 1,
      downloadThroughput: -1,
      uploadThroughput: -1,
      ...conditions,
    });
  await setNetwork();

  const describe = await witness(page, `${as?.email ?? 'A visitor'} on ${on}`);
  await removeDeadListeners(page);
  await prepare?.(page);
  await page.goto(path);
  return Object.assign(page, {
    setNetwork,
    devTools: session,
    problems,
    describe,
  });
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

/** Waits for a text that may show only for a moment, between two looks of a locator. Start it before the cause. */
export const glimpse = (page: Page, text: string, options = {}) =>
  page.waitForFunction(
    wanted => document.body.textContent.includes(wanted),
    text,
    options,
  );

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}
