import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { RaceRating } from '../../domain/model/event';
import { formatPercent, formatSigned } from '../../domain/text/format-quantity';
import type { EventModel } from '../../stores/event-model';
import { Column, Row } from '../../ui/layout';
import { Stat } from '../../ui/stat';

export const RATING_LABELS: Record<RaceRating, string> = {
  flat: 'Flat',
  good: 'Good',
  best: 'Best ever',
};

/** The taper as it really went. */
export const TaperOutcome = observer(function TaperOutcome({
  model,
}: {
  model: EventModel;
}): ReactNode {
  const { taperOutcome, raceFreshness, event } = model;
  const stats = [
    {
      label: 'Race-week cut',
      value: formatPercent(taperOutcome.reductionAchievedPct),
      caption: `${formatPercent(taperOutcome.reductionPlannedPct)} planned`,
    },
    {
      label: 'Compliance',
      value: formatPercent(taperOutcome.compliancePct),
      caption: `${event.taperDays}-day taper`,
    },
    {
      label: 'Freshness',
      value: raceFreshness === null ? '—' : formatSigned(raceFreshness),
      caption: taperOutcome.isLogged ? 'race morning' : 'race week not logged',
    },
    {
      label: 'Readiness',
      value: String(taperOutcome.raceReadiness ?? '—'),
      caption: taperOutcome.raceReadiness === null ? 'no check-in' : 'race morning',
    },
  ];
  return (
    <Row isWrapping gap="md" align="flex-start">
      {stats.map((stat) => (
        <Column key={stat.label} style={{ flexGrow: 1, minWidth: '40%' }}>
          <Stat {...stat} />
        </Column>
      ))}
    </Row>
  );
});
