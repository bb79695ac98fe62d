import type { ReactNode } from 'react';
import { useWrite } from '../../components/use-write';
import { useDependencies } from '../../dependencies';
import type { DatabaseFailure, StartupStore } from '../../stores/startup-store';
import { Button } from '../../ui/button';
import { ErrorScreen } from './error-screen';

const EXPLANATIONS: Record<DatabaseFailure, { title: string; message: string }> = {
  migration: {
    title: 'Couldn’t update your data',
    message: 'Nothing was changed, so your training is exactly as it was. Please try again.',
  },
  newer: {
    title: 'Please update the app',
    message:
      'Your data was saved by a newer version of Race Taper. It’s untouched, and will open once you update.',
  },
  corrupt: {
    title: 'Your data can’t be read',
    message:
      'The file on this phone is damaged. If trying again doesn’t help, start over, then restore your backup in Settings.',
  },
  locked: {
    title: 'Your data is busy',
    message:
      'Something else is using it right now. Nothing is lost. Try again, or close the app and reopen it.',
  },
  full: {
    title: 'Your phone is full',
    message:
      'There’s no room left to open your data. Nothing is lost. Free up some storage, then try again.',
  },
  unknown: {
    title: 'Couldn’t open your data',
    message: 'Nothing was changed. Try again, or close the app and reopen it.',
  },
};

interface DatabaseErrorScreenProps {
  startup: StartupStore;
  failure: DatabaseFailure;
  detail: string;
}

export function DatabaseErrorScreen({
  startup,
  failure,
  detail,
}: DatabaseErrorScreenProps): ReactNode {
  const { showDialog } = useDependencies();
  const { runWrite } = useWrite();

  async function confirmAndRecreate(): Promise<void> {
    const isConfirmed = await showDialog({
      title: 'Delete the damaged data?',
      message: 'Every event, session, check-in and note on this phone is deleted for good.',
      actions: [{ label: 'Delete and start over', value: true, isDestructive: true }],
    });
    if (isConfirmed) await startup.recreateDatabase();
  }

  return (
    <ErrorScreen {...EXPLANATIONS[failure]} detail={detail}>
      <Button label="Retry" onPress={() => runWrite(() => startup.openDatabase())} />
      {failure === 'corrupt' && (
        <Button label="Start over" variant="surface" onPress={() => runWrite(confirmAndRecreate)} />
      )}
    </ErrorScreen>
  );
}
