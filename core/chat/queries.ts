import type { Queries } from '../query';

export const messagesPath = (conversationId: string) =>
  `conversations/${conversationId}/messages`;

export const queries = {
  inbox: (orgId: string, uid: string) => ({
    path: 'conversations',
    where: [
      ['orgId', '==', orgId],
      ['memberIds', 'array-contains', uid],
    ],
    orderBy: ['updatedAt', 'desc'],
  }),
  conversationsOf: (uid: string) => ({
    path: 'conversations',
    where: [['memberIds', 'array-contains', uid]],
  }),
  thread: (conversationId: string, since?: Date) => ({
    path: messagesPath(conversationId),
    where: since ? [['sentAt', '>=', since]] : [],
    orderBy: ['sentAt', 'desc'],
  }),
  messagesBy: (uid: string) => ({
    path: 'messages',
    group: true,
    where: [['senderId', '==', uid]],
  }),
  sentSince: (since: Date) => ({
    path: 'messages',
    group: true,
    where: [['sentAt', '>=', since]],
    orderBy: ['sentAt', 'asc'],
  }),
} satisfies Queries;
