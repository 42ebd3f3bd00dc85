import type { ComponentType } from 'react';
import type { View } from 'react-native';
import type { DevicePlatform } from '../../core/calls/model';
import type { Unsubscribe } from '../../core/fields';
import type { ViewPoint } from '../../core/marks/space';
import type { IceServer, PeerConnection, Track } from '../../core/peer/rtc';
import type { CameraCapture, Capture, Inputs, VideoCapture } from './capture';
import type { Files, Viewers } from './files';
import type { Frames, VideoViewProps } from './frames';
import type { KeyStore } from './keyStore';
import type { Surfaces } from './surfaces';
import type { Ringer } from './ringer';

/** What differs between a phone and a browser. A missing ability hides its button. */
export interface Device {
  platform: DevicePlatform;

  cameras: Inputs<CameraCapture>;
  microphones: Inputs<Capture>;
  /** Opens the app's page in the system settings. A web page cannot. */
  openSettings?(): void;
  /** Gives null if the person cancels. */
  captureScreen?(): Promise<VideoCapture | null>;

  createConnection(iceServers: IceServer[]): PeerConnection;
  VideoView: ComponentType<VideoViewProps>;
  /** Present where a remote voice does not play by itself. */
  playVoice?(track: Track): Unsubscribe;
  frames: Frames;
  /** Present where the device can measure. */
  surfaces?: Surfaces;
  /** Readies the device for a call until the result is called: screen awake, sound routed, voice kept in the background. */
  enterCall(): Unsubscribe;

  files: Files;
  viewers: Viewers;

  /** Tells the current state at once, and then each change. */
  watchOnline(listener: (online: boolean) => void): Unsubscribe;
  keyStore: KeyStore;
  haptic(): void;
  ringer: Ringer;
  /** Opens the system's share sheet. Cancelling it is no failure. */
  shareText?(text: string): Promise<void>;
  /** Removes a modal that iOS kept on the screen, because it closed under a picker or the share sheet. */
  dismissStrayModal?(): Promise<void>;
  /** Takes over the system's Back button. */
  catchBack?(listener: () => void): Unsubscribe;

  /** Keys pressed outside text fields and dialogs, such as `p` or `mod+z`. The listener says whether it used one. */
  watchKeys?(listener: (key: string) => boolean): Unsubscribe;
  /** Keeps the drags over a view from the browser, and tells their moves at once, where gestures wait for the next frame. */
  claimDrags?(view: View, onMove?: (to: ViewPoint) => void): Unsubscribe;
  /** The mouse wheel or a trackpad's pinch over a view. */
  watchWheel?(
    view: View,
    listener: (factor: number, at: ViewPoint) => void,
  ): Unsubscribe;
}
