import type { ComponentType, ReactNode } from 'react';
import type { Watchable } from '../../core/emitter';
import type { Unsubscribe } from '../../core/fields';

/** The system's notifications, which tell of a call while the app's window is behind others. */
export interface CallAlerts {
  permission: Watchable<'default' | 'granted' | 'denied'>;
  /** Must follow a press. */
  ask(): Promise<void>;
  /** Shows one, if that is allowed and needed, until the result is called. */
  show(title: string, body: string): Unsubscribe;
}

/** How a device announces an incoming call. */
export interface Ringer {
  /** Sounds and vibrates until the result is called. It takes the loudspeaker, so never during a call. */
  ring(): Unsubscribe;
  alerts?: CallAlerts;
  /** Covers the screen and any open sheet, where a second modal view cannot. */
  Cover?: ComponentType<{ children: ReactNode }>;
}
