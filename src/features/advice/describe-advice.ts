import type { Advice } from '../../domain/advice/advice';
import { countDaysBetween, type LocalDate } from '../../domain/dates/local-date';
import type { RaceEvent } from '../../domain/model/event';
import { getPlanPhase, getTaperDayNumber } from '../../domain/plan/plan-window';
import { formatRelativeDate } from '../../domain/text/format-date';
import { formatInteger, formatQuantity, formatSigned } from '../../domain/text/format-quantity';
import type { IconName } from '../../ui/icons';
import type { ColorName } from '../../ui/theme/colors';

export interface AdviceText {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
  /** Labels the action, when the advice has one. */
  actionLabel?: string;
}

const FEVER_WARNING = ' Don’t race with a fever or chest symptoms.';

const RACE_MORNING_TIP =
  'Warm up as you always do, start a little easier than you want to, and try nothing new.';

/** On race morning there is no training left to change. Returns null when the usual text holds. */
function describeRaceMorning(advice: Advice): AdviceText | null {
  const text = { icon: 'flag', color: 'info', title: 'Race your own race' } as const;
  switch (advice.rule) {
    case 'afterIllness':
      return {
        ...text,
        color: 'warning',
        message: `You’ve only just been ill. Start only if you feel fully well, and stop if that changes.${FEVER_WARNING}`,
      };
    case 'lowReadiness':
      return {
        ...text,
        message: `Your readiness is ${advice.readiness}. Nerves and a short night are normal today, and rarely spoil a race. ${RACE_MORNING_TIP}`,
      };
    case 'strain':
      return {
        ...text,
        color: 'warning',
        message:
          'Your last few check-ins were off your usual. Start conservatively, and stop if you feel unwell.',
      };
    case 'underBand':
    case 'overBand':
      return {
        ...text,
        message: `You’re at ${formatSigned(advice.freshness)} points, which is only an estimate. ${RACE_MORNING_TIP}`,
      };
    case 'onTrack':
      return { ...text, color: 'success', title: 'You’re ready', message: RACE_MORNING_TIP };
    default:
      return null;
  }
}

function describeExpectation(event: RaceEvent, today: LocalDate): string {
  const phase = getPlanPhase(event, today);
  const daysToGo = countDaysBetween(today, event.eventDate);

  if (phase === 'before') return 'Keep your usual routine until the plan starts.';
  if (phase !== 'taper') return 'Some tiredness is normal now. The taper will clear it.';
  if (daysToGo === 1)
    return 'Keep today short and sharp, lay out your kit, and don’t worry if you sleep lightly.';
  if (daysToGo <= 3)
    return 'Nerves and phantom niggles are normal. Eat well and stay off your feet.';
  if (getTaperDayNumber(event, today) <= event.taperDays / 3)
    return 'You may not feel fresher yet. That takes several days.';
  return 'Feeling heavy or restless mid-taper is normal. Resist testing your fitness.';
}

const HEALTH_TEXTS = {
  illness: {
    icon: 'ill',
    reason: 'You’re feeling ill.',
    referral: 'See a doctor if it persists.',
    raceWeekWarning: FEVER_WARNING,
  },
  injury: {
    icon: 'injury',
    reason: 'You noted an injury in the last 2 days.',
    referral: 'See a physio or doctor if it persists.',
    raceWeekWarning: ' Don’t race through sharp pain, or with a fever or chest symptoms.',
  },
} as const;

function describeHealthProblem(
  { rule, isRaceWeek }: Extract<Advice, { rule: 'illness' | 'injury' }>,
  isRaceDay: boolean,
): AdviceText {
  const { icon, reason, referral, raceWeekWarning } = HEALTH_TEXTS[rule];
  const reassurance = isRaceDay
    ? 'There will be other races.'
    : 'A few days off cost almost no fitness.';
  return {
    icon,
    color: 'danger',
    title: isRaceDay ? 'Your health comes first' : 'Rest today',
    message: `${reason} ${reassurance} ${referral}${isRaceWeek ? raceWeekWarning : ''}`,
    actionLabel: 'Skip today’s training',
  };
}

function describeLowReadiness({
  readiness,
  remedy,
}: Extract<Advice, { rule: 'lowReadiness' }>): AdviceText {
  const reason = `Your readiness is ${readiness} today.`;
  const texts = {
    makeEasy: {
      title: 'Go easy today',
      message: `${reason} A hard session would cost more than it gives.`,
      actionLabel: 'Make today easy',
    },
    shorten: {
      title: 'Keep today short',
      message: `${reason} A shorter day keeps your rhythm and lets you recover.`,
      actionLabel: 'Shorten today',
    },
    rest: {
      title: 'Take care today',
      message: `${reason} Add nothing extra, eat well and get an early night.`,
    },
  };
  return { icon: 'lowBattery', color: 'warning', ...texts[remedy] };
}

function describeStrain({
  signal,
  recentMean,
  norm,
  changePct,
  changedSessions,
}: Extract<Advice, { rule: 'strain' }>): AdviceText {
  const [name, unit] = signal === 'readiness' ? ['readiness', ''] : ['resting heart rate', ' bpm'];
  const reason = `Your ${name} has averaged ${formatInteger(recentMean)}${unit} over 3 check-ins, against your usual ${formatInteger(norm)}.`;
  return {
    icon: 'trendDown',
    color: 'warning',
    title: 'Ease off this week',
    message: `${reason} ${changedSessions.length > 0 ? 'A lighter week should bring it back.' : 'Your week is already light, so give it time and sleep.'}`,
    actionLabel: `Cut this week by ${-changePct}%`,
  };
}

function describeUnderBand(
  { freshness, remedy }: Extract<Advice, { rule: 'underBand' }>,
  isTapering: boolean,
): AdviceText {
  const reason = `Your race-day estimate is ${formatSigned(freshness)} points, short of fresh.`;
  if (!remedy && !isTapering) {
    return {
      icon: 'info',
      color: 'info',
      title: 'Check your taper',
      message: `${reason} Try Suggest for me in Edit event. On a light training week the number stays low, as there is little fatigue to shed.`,
    };
  }
  if (!remedy) {
    return {
      icon: 'info',
      color: 'info',
      title: 'Rest as well as you can',
      message: `${reason} No cut to the plan would close the gap, so add nothing and put sleep first.`,
    };
  }
  return {
    icon: 'adjust',
    color: 'info',
    title: 'Trim the taper',
    message: `${reason} ${-remedy.changePct}% less over the rest of the taper brings it to ${formatSigned(remedy.freshness)}.`,
    actionLabel: `Cut the taper by ${-remedy.changePct}%`,
  };
}

export function describeAdvice(advice: Advice, event: RaceEvent, today: LocalDate): AdviceText {
  const phase = getPlanPhase(event, today);
  const raceMorningText = phase === 'race' ? describeRaceMorning(advice) : null;
  if (raceMorningText) return raceMorningText;
  switch (advice.rule) {
    case 'illness':
    case 'injury':
      return describeHealthProblem(advice, phase === 'race');
    case 'afterIllness':
      return {
        icon: 'ill',
        color: 'warning',
        title: 'Ease back in',
        message: `After ${formatQuantity(advice.illDayCount, 'day')} ill, take ${formatQuantity(advice.illDayCount, 'easy day')}. The last is ${formatRelativeDate(advice.lastEasyDate, today).replace(/^To/, 'to')}. Don’t make up what you missed.${advice.isRaceWeek ? FEVER_WARNING : ''}`,
        actionLabel: 'Make those days easy',
      };
    case 'lowReadiness':
      return describeLowReadiness(advice);
    case 'strain':
      return describeStrain(advice);
    case 'unlogged':
      return {
        icon: 'checklist',
        color: 'warning',
        title: 'Catch up on your log',
        message: `${formatQuantity(advice.sessionCount, 'past session isn’t', 'past sessions aren’t')} logged. That reads as rest, which makes your race-day estimate unreliable.`,
        actionLabel: 'Log sessions',
      };
    case 'underBand':
      return describeUnderBand(advice, phase === 'taper');
    case 'overBand':
      return {
        icon: 'trendUp',
        color: 'info',
        title: 'Stay sharp',
        message: `Your race-day estimate is ${formatSigned(advice.freshness)} points, more rested than you need. Keep the planned intensity and skip nothing more, but don’t add training.`,
      };
    case 'onTrack':
      return {
        icon: 'target',
        color: 'success',
        title: 'On track',
        message: `Your race-day estimate is ${formatSigned(advice.freshness)} points. ${describeExpectation(event, today)}`,
      };
  }
}
