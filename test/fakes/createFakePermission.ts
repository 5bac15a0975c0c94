import type { PermissionState } from '../../src/services/types';

export function createFakePermission(state: PermissionState) {
  const permission = {
    state,
    /** The state after the user answers the prompt. */
    answer: 'granted' as PermissionState,
    promptCount: 0,
    getState: async () => permission.state,
    async request() {
      if (permission.state === 'requestable') {
        permission.promptCount += 1;
        permission.state = permission.answer;
      }
      return permission.state;
    },
  };
  return permission;
}
