import { sumBy } from '../numbers';
import { isDuplicate, type ImportActivity, type SportChoice } from './import-activity';
import { isSelected, type ImportSelection } from './plan-import';

const MAX_GROUP_COUNT = 8;

/** The activities that one answer gives a sport. */
export interface SportGroup {
  questionKeys: string[];
  /** An unknown sport name, a file that names no sport, or all the less frequent questions. */
  subject: { type: 'sportName' | 'fileName'; name: string } | { type: 'remainder' };
  activityCount: number;
  /** Null until every question of the group has the same answer. */
  choice: SportChoice | null;
}

function mergeGroups(groups: readonly SportGroup[]): SportGroup {
  const [choice = null, ...otherChoices] = new Set(groups.map((group) => group.choice));
  return {
    questionKeys: groups.flatMap(({ questionKeys }) => questionKeys),
    subject: { type: 'remainder' },
    activityCount: sumBy(groups, ({ activityCount }) => activityCount),
    choice: otherChoices.length === 0 ? choice : null,
  };
}

/** Lists the most frequent first. A duplicate that is left out raises no question. */
export function listSportGroups(
  activities: readonly ImportActivity[],
  selection: ImportSelection,
): SportGroup[] {
  const groupsByKey = new Map<string, SportGroup>();
  for (const activity of activities) {
    if (!activity.sportQuestion) continue;
    const { key, sourceSport } = activity.sportQuestion;
    const choice = selection.sportChoices.get(key) ?? null;
    if (choice === null && isDuplicate(activity) && !isSelected(activity, selection)) continue;
    const group = groupsByKey.get(key) ?? {
      questionKeys: [key],
      subject: {
        type: sourceSport === null ? 'fileName' : 'sportName',
        name: sourceSport ?? activity.fileName,
      },
      activityCount: 0,
      choice,
    };
    group.activityCount += 1;
    groupsByKey.set(key, group);
  }
  const groups = [...groupsByKey.values()].sort(
    (first, second) => second.activityCount - first.activityCount,
  );
  if (groups.length <= MAX_GROUP_COUNT) return groups;
  return [...groups.slice(0, MAX_GROUP_COUNT - 1), mergeGroups(groups.slice(MAX_GROUP_COUNT - 1))];
}
