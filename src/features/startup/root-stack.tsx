import { Stack } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import type { StartupStore } from '../../stores/startup-store';
import { useStores } from '../../stores/store-context';
import { Screen } from '../../ui/screen';
import { SheetHost } from '../../ui/sheet-host';
import { useTodayRefresh } from './use-today-refresh';

// From iOS 26, a back swipe can start anywhere by default, which would take the week pager's swipe.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const MODAL_ROUTES = [
  'event-editor',
  'session',
  'check-in',
  'note',
  'race-review',
  'erase',
  'import',
  'restore',
];
const MODAL_OPTIONS = { presentation: 'fullScreenModal', animation: 'slide_from_bottom' } as const;

/** Lets the events list paint before the history is read. */
const HISTORY_PREFETCH_DELAY_MS = 300;

interface StartupProps {
  startup: StartupStore;
}

/** Holds back a screen until the history is loaded. Only the events list works without it. */
const HistoryGate = observer(function HistoryGate({
  startup,
  children,
}: PropsWithChildren<StartupProps>): ReactNode {
  const { isHistoryLoaded } = useStores().data;
  useEffect(() => {
    if (!isHistoryLoaded) void startup.loadHistory();
  }, [isHistoryLoaded, startup]);
  return isHistoryLoaded ? <SheetHost>{children}</SheetHost> : <Screen />;
});

export function RootStack({ startup }: StartupProps): ReactNode {
  useTodayRefresh();

  useEffect(() => {
    const timer = setTimeout(() => void startup.loadHistory(), HISTORY_PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [startup]);

  return (
    <Stack
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ route, children }) =>
        route.name === 'index' ? children : <HistoryGate startup={startup}>{children}</HistoryGate>
      }
    >
      <Stack.Screen name="index" />
      {MODAL_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
      ))}
    </Stack>
  );
}
