export const MESSAGE_MAX = 4000;
/** The longest ciphertext that the rules take. The longest message fits it in any script. */
export const BODY_MAX = 32_768;

export const GROUP_MAX = 100;
export const GROUP_NAME_MAX = 60;

export const THREAD_PAGE = 30;
export const KEYS_AT_ONCE = 50;
