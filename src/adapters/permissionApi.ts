/** One permission, in the form that Expo modules share. */
export type PermissionApi = Record<'get' | 'request', () => Promise<{ granted: boolean; canAskAgain: boolean }>>;
