import type { ChatApi } from '../../../core/chat/api';
import { serverDomain } from '../server';

export const askChat = serverDomain<ChatApi>('chat');
