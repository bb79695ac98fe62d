import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NotFoundScreen } from '../../../components/navigation';
import { isLocalDate } from '../../../domain/dates/local-date';
import { WORKOUT_RPE } from '../../../domain/model/session';
import { NUMBER_FIELDS } from '../../../domain/input/number-fields';
import { listMainSports, toPlanSettings } from '../../../domain/plan/plan-settings';
import type { SessionDraft } from '../../../domain/sessions/edit-session';
import type { RootStore } from '../../../stores/root-store';
import { useStores } from '../../../stores/store-context';
import { ReadOnlySession } from './read-only-session';
import { SessionForm, type SessionFormProps } from './session-form';

interface RouteParams extends Record<string, string | undefined> {
  sessionId?: string;
  /** For a new session. Without it, the session is history that belongs to no event. */
  eventId?: string;
  date?: string;
  /** Starts a new session as already done. */
  mode?: 'log';
}

function createDraft(kind: SessionDraft['kind'], date: string, isLogged: boolean): SessionDraft {
  const minutes = NUMBER_FIELDS.plannedMinutes.startValue;
  const blank = {
    kind,
    date,
    description: null,
    distanceMeters: null,
    workoutType: null,
    plannedMinutes: null,
    plannedRpe: null,
    actualMinutes: null,
    actualRpe: null,
  };
  if (isLogged)
    return {
      ...blank,
      status: 'completed',
      actualMinutes: minutes,
      actualRpe: NUMBER_FIELDS.rpe.startValue,
    };
  const workoutType = kind === 'strength' ? 'light' : 'easy';
  return {
    ...blank,
    status: 'planned',
    workoutType,
    plannedMinutes: minutes,
    plannedRpe: WORKOUT_RPE[workoutType],
  };
}

function resolveRoute(
  params: RouteParams,
  { sessions, events, clock }: RootStore,
): SessionFormProps | null {
  if (params.sessionId !== undefined) {
    const session = sessions.findSession(params.sessionId);
    return session
      ? { session, event: events.findEvent(session.eventId) ?? null, initialDraft: session }
      : null;
  }
  const event = events.findEvent(params.eventId) ?? null;
  const date = params.date !== undefined && isLocalDate(params.date) ? params.date : clock.today;
  const race = event ?? events.all.find(({ eventDate }) => eventDate === date);
  const isLogged = params.mode === 'log' || !event || date < clock.today || date >= event.eventDate;
  return {
    session: null,
    event,
    initialDraft: createDraft(
      (race && listMainSports(toPlanSettings(race)).at(-1)) ?? 'run',
      date,
      isLogged,
    ),
  };
}

export function SessionEditorScreen(): ReactNode {
  const params = useLocalSearchParams() as RouteParams;
  const stores = useStores();
  const [props] = useState(() => resolveRoute(params, stores));
  if (!props) return <NotFoundScreen />;
  const { session } = props;
  if (session && stores.sessions.isReadOnly(session, stores.clock.today))
    return <ReadOnlySession session={session} />;
  return <SessionForm {...props} />;
}
