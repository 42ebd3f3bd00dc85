/** Shared by the local functions and by whatever seeds conversations for them. */
export const LOCAL_CHAT_SECRET = 'local';
