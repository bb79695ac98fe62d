import { observer } from 'mobx-react-lite';
import { useMemo, useState, type ReactNode } from 'react';
import { EventTabHeader } from '../../components/navigation';
import { addDays, listDates } from '../../domain/dates/local-date';
import { useEventModel } from '../../stores/store-context';
import { SegmentedControl } from '../../ui/fields/segmented-control';
import { ScrollScreen } from '../../ui/screen';
import { ReadinessTrend, RestingHrTrend } from './check-in-trends';
import { FitnessTrend } from './fitness-trend';
import { FreshnessTrend } from './freshness-trend';
import { WeeklyLoadTrend } from './weekly-load-trend';

const RANGE_OPTIONS = [2, 6, 12].map((value) => ({ value, label: `${value} weeks` }));

export const TrendsScreen = observer(function TrendsScreen(): ReactNode {
  const endDate = useEventModel().trendEndDate;
  const [weekCount, setWeekCount] = useState(6);
  const dates = useMemo(
    () => listDates({ startDate: addDays(endDate, 1 - 7 * weekCount), endDate }),
    [endDate, weekCount],
  );
  return (
    <ScrollScreen hasBottomBar header={<EventTabHeader title="Trends" />}>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={weekCount}
        onChange={setWeekCount}
      />
      <FreshnessTrend dates={dates} />
      <FitnessTrend dates={dates} />
      <WeeklyLoadTrend dates={dates} />
      <ReadinessTrend dates={dates} />
      <RestingHrTrend dates={dates} />
    </ScrollScreen>
  );
});
