import type { RecordingApi } from '../../../core/recording/api';
import { serverDomain } from '../server';

export const askRecording = serverDomain<RecordingApi>('recording');
