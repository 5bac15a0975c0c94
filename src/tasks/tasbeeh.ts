import { getDhikrList } from '../content';
import type { Dhikr } from '../content/types';
import type { TasbeehState } from '../store/createSessionStores';
import type { Runtime } from './getRuntime';

export const FREE_COUNT_ID = 'free';

/** A lower count is quicker to repeat than a confirmation is to answer. */
const MIN_CONFIRMED_COUNT = 10;

/** The first dhikr until a choice is made, and undefined for the free count. */
export function selectDhikr({ selectionId }: TasbeehState): Dhikr | undefined {
  return getDhikrList().find(({ id }) => selectionId === null || id === selectionId);
}

export function countTasbeeh({ session, services }: Runtime): void {
  const state = session.tasbeeh.getState();
  const count = state.count + 1;
  const target = selectDhikr(state)?.citedCount;
  session.tasbeeh.setState({ count });
  services.haptics.trigger(target && count % target === 0 ? 'success' : 'tick');
}

export function undoTasbeeh({ session }: Runtime): void {
  session.tasbeeh.setState(({ count }) => ({ count: Math.max(count - 1, 0) }));
}

/** Starts `selectionId` at 0. With the current selection, this is a reset. */
export function startTasbeeh({ session }: Runtime, selectionId: string): void {
  session.tasbeeh.setState({ selectionId, count: 0 });
}

/** True if `startTasbeeh` would discard a long count. Moving on from a met target discards none. */
export function requiresConfirmation({ session }: Runtime, selectionId: string): boolean {
  const state = session.tasbeeh.getState();
  const dhikr = selectDhikr(state);
  const isLeavingMetTarget = state.count === dhikr?.citedCount && selectionId !== dhikr.id;
  return state.count >= MIN_CONFIRMED_COUNT && !isLeavingMetTarget;
}
