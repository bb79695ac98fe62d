import { computed } from 'mobx';
import { observer } from 'mobx-react-lite';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { EventTabHeader } from '../../components/navigation';
import { addDays, listDates } from '../../domain/dates/local-date';
import { useEventModel, useStores } from '../../stores/store-context';
import { SegmentedControl } from '../../ui/fields/segmented-control';
import { ScrollScreen } from '../../ui/screen';
import { CheckInTrends } from './check-in-trends';
import { FitnessTrend } from './fitness-trend';
import { FreshnessTrend } from './freshness-trend';
import { readTrainingTrends } from './training-trends';
import { WeeklyLoadTrend } from './weekly-load-trend';

const RANGE_OPTIONS = [2, 6, 12].map((value) => ({ value, label: `${value} weeks` }));

export const TrendsScreen = observer(function TrendsScreen(): ReactNode {
  const model = useEventModel();
  const stores = useStores();
  const latestTrends = useMemo(
    () => computed(() => readTrainingTrends(model, stores)),
    [model, stores],
  );
  // The data changes while another screen is in front, so the charts let that one paint first.
  const trends = useDeferredValue(latestTrends.get());
  const checkInsByDate = useDeferredValue(stores.checkIns.byDate);
  const { today, endDate } = trends;
  const [weekCount, setWeekCount] = useState(6);
  const dates = useMemo(
    () => listDates({ startDate: addDays(endDate, 1 - 7 * weekCount), endDate }),
    [endDate, weekCount],
  );
  // The lower charts are out of view while the range control is in view.
  const lowerDates = useDeferredValue(dates);
  return (
    <ScrollScreen hasBottomBar header={<EventTabHeader title="Trends" />}>
      <SegmentedControl
        label="Range"
        options={RANGE_OPTIONS}
        value={weekCount}
        onChange={setWeekCount}
      />
      <FreshnessTrend trends={trends} dates={dates} />
      <FitnessTrend trends={trends} dates={dates} />
      <WeeklyLoadTrend trends={trends} dates={lowerDates} />
      <CheckInTrends checkInsByDate={checkInsByDate} today={today} dates={lowerDates} />
    </ScrollScreen>
  );
});
