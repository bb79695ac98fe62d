import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStores } from '../../stores/store-context';

const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Refreshes today on return to the foreground and at the start of every minute. That covers
 * midnight in any zone, and a zone or clock that changes while the app is open.
 */
export function useTodayRefresh(): void {
  const { clock } = useStores();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function refreshAndSchedule(): void {
      clock.refreshToday();
      clearTimeout(timer);
      const delay = MILLISECONDS_PER_MINUTE - (clock.getNow().getTime() % MILLISECONDS_PER_MINUTE);
      timer = setTimeout(refreshAndSchedule, delay);
    }

    refreshAndSchedule();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshAndSchedule();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);
}
