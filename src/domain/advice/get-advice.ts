import type { Advice, AdviceInput } from './advice';
import { adviseFromForecast, adviseLogging } from './forecast-rules';
import { adviseAfterIllness, adviseLowReadiness, adviseRest, adviseStrain } from './health-rules';

/**
 * Returns the advice of the first rule that matches, or null once the athlete has responded to it
 * today. A lower rule never takes its position: "on track" must not follow a dismissed "rest".
 */
export function getAdvice(input: AdviceInput): Advice | null {
  const advice =
    adviseRest(input) ??
    adviseAfterIllness(input) ??
    adviseLowReadiness(input) ??
    adviseStrain(input) ??
    adviseLogging(input) ??
    adviseFromForecast(input);
  const hasResponse = input.responses.some(
    ({ rule, date }) => rule === advice.rule && date === input.today,
  );
  return hasResponse ? null : advice;
}
