import type { ReactNode } from 'react';
import { getReadinessLevel, type ReadinessLevel } from '../domain/readiness/compute-readiness';
import { ScoreRing } from '../ui/charts/score-ring';
import type { ColorName } from '../ui/theme/colors';

const LEVELS: Record<ReadinessLevel, { word: string; headline: string; color: ColorName }> = {
  low: { word: 'Low', headline: 'Take it easy', color: 'danger' },
  fair: { word: 'Fair', headline: 'Listen to your body', color: 'warning' },
  good: { word: 'Good', headline: 'Good to train', color: 'success' },
  high: { word: 'Great', headline: 'Ready for anything', color: 'success' },
};

export function describeReadiness(readiness: number): (typeof LEVELS)[ReadinessLevel] {
  return LEVELS[getReadinessLevel(readiness)];
}

interface ReadinessRingProps {
  readiness: number | null;
  /** For a score that should not encourage training: an old one, or an ill athlete's. */
  isMuted?: boolean;
  isLarge?: boolean;
}

export function ReadinessRing({
  readiness,
  isMuted = false,
  isLarge,
}: ReadinessRingProps): ReactNode {
  return (
    <ScoreRing
      score={readiness}
      color={isMuted ? 'outline' : describeReadiness(readiness ?? 0).color}
      isLarge={isLarge}
    />
  );
}
