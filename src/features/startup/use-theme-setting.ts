import { reaction } from 'mobx';
import { useEffect } from 'react';
import { useDependencies } from '../../dependencies';
import type { StartupStore } from '../../stores/startup-store';
import { applyTheme } from '../../ui/theme/apply-theme';

/** Applies the stored theme as soon as the database is open, before any screen has rendered. */
export function useThemeSetting(startup: StartupStore): void {
  const { setSystemTheme } = useDependencies();
  useEffect(
    () =>
      reaction(
        () =>
          startup.state.status === 'ready' ? startup.state.stores.settings.current.theme : 'system',
        (theme) => {
          setSystemTheme(theme);
          applyTheme(theme);
        },
      ),
    [startup, setSystemTheme],
  );
}
