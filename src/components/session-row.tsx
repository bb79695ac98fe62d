import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getCompletedMinutes, getCompletedRpe } from '../domain/load/session-load';
import type { Session } from '../domain/model/session';
import type { DistanceUnit } from '../domain/model/settings';
import type { SessionState } from '../domain/sessions/session-state';
import { formatDistance, getDisplayUnit } from '../domain/text/distance';
import { formatDuration, formatSignedPercent } from '../domain/text/format-quantity';
import { formatRpe, getSessionTitle } from '../domain/text/session-labels';
import { CheckMark } from '../ui/fields/check-mark';
import { Column, Row } from '../ui/layout';
import { Tag } from '../ui/tag';
import { Text } from '../ui/text';
import type { Tone } from '../ui/theme/colors';
import { SPACING } from '../ui/theme/metrics';
import { Touchable } from '../ui/touchable';
import { KindBadge } from './sport-icons';

interface SessionRowProps {
  session: Session;
  state: SessionState;
  distanceUnit: DistanceUnit;
  /** The workout's steps, or empty. */
  outline: string;
  /** Shows the mark as it will be once the completion is toggled. */
  isToggling?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** Omit it for a session whose completion cannot be toggled. */
  onToggle?: () => void;
}

const styles = StyleSheet.create({
  row: { gap: 0, marginRight: -10 },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  title: { rowGap: 0 },
  checkbox: { alignItems: 'center' },
});

export function describeEffort(session: Session, distanceUnit: DistanceUnit): string {
  const isCompleted = session.status === 'completed';
  const rpeText = formatRpe(isCompleted ? getCompletedRpe(session) : (session.plannedRpe ?? 0));
  return [
    formatDuration(isCompleted ? getCompletedMinutes(session) : (session.plannedMinutes ?? 0)),
    session.isRpeEstimated ? `${rpeText} (estimated)` : rpeText,
    session.distanceMeters
      ? formatDistance(session.distanceMeters, getDisplayUnit(session.kind, distanceUnit))
      : '',
  ]
    .filter(Boolean)
    .join(' · ');
}

function getStateTag(session: Session, state: SessionState): { label: string; tone: Tone } | null {
  if (state === 'missed') return { label: 'Missed', tone: 'warning' };
  if (state === 'skipped') return { label: 'Skipped', tone: 'neutral' };
  if (state === 'unplanned')
    return { label: session.eventId === null ? 'History' : 'Unplanned', tone: 'neutral' };
  return state === 'planned' && session.adjustedPct !== 0
    ? { label: formatSignedPercent(session.adjustedPct), tone: 'info' }
    : null;
}

export function SessionRow({
  session,
  state,
  distanceUnit,
  outline,
  isToggling = false,
  onPress,
  onLongPress,
  onToggle,
}: SessionRowProps): ReactNode {
  const title = getSessionTitle(session);
  const detail = state === 'recovery' ? session.description : describeEffort(session, distanceUnit);
  const tag = getStateTag(session, state);
  const isCompleted = session.status === 'completed';
  const isChecked = isToggling ? !isCompleted : isCompleted;
  return (
    <Row style={styles.row}>
      <Touchable
        label={[title, tag?.label, detail, outline, isCompleted && 'Completed']
          .filter(Boolean)
          .join(', ')}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.details}
      >
        <KindBadge kind={session.kind} />
        <Column isFlexible>
          <Row isWrapping style={styles.title}>
            <Text
              variant={state === 'recovery' ? 'body' : 'bodyStrong'}
              color={state === 'recovery' || state === 'skipped' ? 'textSecondary' : 'textPrimary'}
            >
              {title}
            </Text>
            {tag && <Tag {...tag} />}
          </Row>
          {detail !== null && (
            <Text variant="caption" numberOfLines={state === 'recovery' ? 2 : undefined}>
              {detail}
            </Text>
          )}
          {outline !== '' && (
            <Text variant="caption" color="textPrimary">
              {outline}
            </Text>
          )}
        </Column>
      </Touchable>
      {onToggle ? (
        <Touchable
          role="checkbox"
          label={`${title} done`}
          aria-checked={isChecked}
          onPress={onToggle}
          style={styles.checkbox}
        >
          {/* The key keeps a recycled row from playing the animation of a tap. */}
          <CheckMark key={session.id} isChecked={isChecked} />
        </Touchable>
      ) : (
        <Column style={{ paddingHorizontal: 10 }}>{isCompleted && <CheckMark isChecked />}</Column>
      )}
    </Row>
  );
}
