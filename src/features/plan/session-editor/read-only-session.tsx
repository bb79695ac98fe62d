import type { ReactNode } from 'react';
import { ModalHeader } from '../../../components/navigation';
import { describeEffort } from '../../../components/session-row';
import { WorkoutSteps } from '../../../components/workout-steps';
import type { Session } from '../../../domain/model/session';
import { outlineWorkout } from '../../../domain/plan/workout-outline';
import { formatDate } from '../../../domain/text/format-date';
import { getSessionTitle } from '../../../domain/text/session-labels';
import { useStores } from '../../../stores/store-context';
import { Card } from '../../../ui/card';
import { Field } from '../../../ui/fields/field';
import { Notice } from '../../../ui/notice';
import { ScrollScreen } from '../../../ui/screen';
import { Text } from '../../../ui/text';

export function ReadOnlySession({ session }: { session: Session }): ReactNode {
  const { distanceUnit } = useStores().settings.current;
  const steps = outlineWorkout(session.kind, session.workoutType, session.plannedMinutes ?? 0);
  const plannedEffort = describeEffort(
    { ...session, status: 'planned', distanceMeters: null, isRpeEstimated: false },
    distanceUnit,
  );
  const outcomes = {
    completed: describeEffort(session, distanceUnit),
    skipped: 'Skipped',
    planned: session.kind === 'recovery' ? 'Rest' : 'Not logged',
  };
  const facts = [
    { label: 'Planned', text: session.plannedMinutes === null ? null : plannedEffort },
    { label: 'What you did', text: outcomes[session.status] },
    { label: 'Description', text: session.description },
  ];
  return (
    <ScrollScreen header={<ModalHeader title={getSessionTitle(session)} />}>
      <Card title={formatDate(session.date, 'full')}>
        {facts.map(
          ({ label, text }) =>
            text !== null && (
              <Field key={label} label={label}>
                <Text color="textSecondary">{text}</Text>
              </Field>
            ),
        )}
      </Card>
      {session.plannedMinutes !== null && steps.length > 0 && (
        <Card title="Workout">
          <WorkoutSteps steps={steps} />
        </Card>
      )}
      <Notice
        icon="lock"
        title="Read-only"
        message="This race is done, so its plan stays as it was."
      />
    </ScrollScreen>
  );
}
