import type { Instant } from '../domain/time/types';
import { MINUTE_MS } from '../domain/time/units';
import type { Runtime } from './getRuntime';
import { planNotifications } from './planNotifications';

/** A reminder older than this, as after a jump of the clock, is no longer true. */
const MAX_BANNER_DELAY_MS = 2 * MINUTE_MS;

/**
 * Shows a banner for each reminder that fell due in the interval (`previousNow`, `now`], and
 * removes earlier ones, whose "in 10 minutes" is no longer true.
 */
export function queueDueBanners(runtime: Runtime, previousNow: Instant, now: Instant): void {
  const after = Math.max(previousNow, now - MAX_BANNER_DELAY_MS);
  const dueBanners = planNotifications(runtime, after, now).map(({ notification }) => notification);
  if (dueBanners.length > 0 || runtime.session.banners.getState().queue.length > 0) {
    runtime.session.banners.setState({ queue: dueBanners });
  }
}

export function dismissBanner({ session }: Runtime, id: string): void {
  session.banners.setState(({ queue }) => ({ queue: queue.filter(banner => banner.id !== id) }));
}
