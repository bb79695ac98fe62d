import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, IconButton } from '../ui/button';
import { EmptyState, IconIllustration } from '../ui/empty-state';
import { Header } from '../ui/header';
import { ScrollScreen } from '../ui/screen';

/** A screen opened by a link has nothing to go back to. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goToEvents(): void {
  router.dismissTo('/');
}

interface BackHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function BackHeader(props: BackHeaderProps): ReactNode {
  return <Header {...props} leading={<IconButton icon="back" label="Back" onPress={goBack} />} />;
}

export function ModalHeader(props: BackHeaderProps): ReactNode {
  return <Header {...props} leading={<IconButton icon="close" label="Close" onPress={goBack} />} />;
}

export function EventTabHeader(props: BackHeaderProps): ReactNode {
  return (
    <Header
      {...props}
      leading={<IconButton icon="back" label="All events" onPress={goToEvents} />}
    />
  );
}

export function NotFoundScreen(): ReactNode {
  return (
    <ScrollScreen header={<EventTabHeader title="" />}>
      <EmptyState
        illustration={<IconIllustration name="flag" />}
        title="Nothing here"
        message="It may have been deleted."
      >
        <Button label="See your events" onPress={goToEvents} />
      </EmptyState>
    </ScrollScreen>
  );
}
