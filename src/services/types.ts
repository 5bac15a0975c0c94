export type Unsubscribe = () => void;

/** `requestable`: a request can show the system prompt. `blocked`: only system settings can grant. */
export type PermissionState = 'granted' | 'requestable' | 'blocked';
