import type { ScaleName } from '../../domain/model/check-in';
import type { ReadinessFactor } from '../../domain/readiness/compute-readiness';
import { capitalizeText, formatList } from '../../domain/text/format-quantity';

/** `meanings` holds the words for the answers 1 to 5. */
export const SCALES: Record<ScaleName, { label: string; meanings: readonly string[] }> = {
  sleepQuality: {
    label: 'Sleep quality',
    meanings: ['Terrible', 'Restless', 'Okay', 'Good', 'Great'],
  },
  fatigue: {
    label: 'Fatigue',
    meanings: ['Fully rested', 'A little tired', 'Tired', 'Very tired', 'Exhausted'],
  },
  soreness: { label: 'Soreness', meanings: ['None', 'Slight', 'Noticeable', 'Sore', 'Very sore'] },
  mood: { label: 'Mood', meanings: ['Very low', 'Low', 'Okay', 'Good', 'Great'] },
  energy: { label: 'Energy', meanings: ['Drained', 'Low', 'Okay', 'Good', 'Buzzing'] },
  stress: { label: 'Stress', meanings: ['Calm', 'A little', 'Some', 'Stressed', 'Very stressed'] },
  appetite: { label: 'Appetite', meanings: ['None', 'Poor', 'Okay', 'Good', 'Hearty'] },
};

const RAISING_NAMES: Record<ScaleName, string> = {
  sleepQuality: 'good sleep',
  fatigue: 'low fatigue',
  soreness: 'low soreness',
  mood: 'good mood',
  energy: 'high energy',
  stress: 'low stress',
  appetite: 'a good appetite',
};

const LOWERING_NAMES: Record<ReadinessFactor, string> = {
  sleepQuality: 'poor sleep',
  fatigue: 'fatigue',
  soreness: 'soreness',
  mood: 'low mood',
  energy: 'low energy',
  stress: 'stress',
  appetite: 'a poor appetite',
  shortSleep: 'a short night',
  raisedRestingHr: 'a raised resting heart rate',
};

const MAX_NAMED_FACTORS = 2;

function describeFactors(
  names: readonly string[],
  singularVerb: string,
  pluralVerb: string,
): string {
  if (names.length === 0) return '';
  return `${capitalizeText(formatList(names.slice(0, MAX_NAMED_FACTORS)))} ${names.length === 1 ? singularVerb : pluralVerb}.`;
}

export function describeReadinessFactors({
  raising,
  lowering,
}: {
  raising: ScaleName[];
  lowering: ReadinessFactor[];
}): string {
  const sentences = [
    describeFactors(
      raising.map((factor) => RAISING_NAMES[factor]),
      'lifts it',
      'lift it',
    ),
    describeFactors(
      lowering.map((factor) => LOWERING_NAMES[factor]),
      'holds it back',
      'hold it back',
    ),
  ];
  return sentences.join(' ').trim() || 'Your score updates as you answer.';
}
