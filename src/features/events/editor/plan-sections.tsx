import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Notice } from '../../../ui/notice';
import { PlanPreviewCard } from './plan-preview-card';
import { ShapeCard } from './shape-card';
import { TaperCard } from './taper-card';
import { TrainingCard } from './training-card';
import { useEventForm } from './use-event-form';

import type { PlanSectionProps } from './use-plan-fields';

export function PlanSections(props: PlanSectionProps): ReactNode {
  const { control } = useEventForm();
  const eventDate = useWatch({ control, name: 'eventDate' });
  if (eventDate === props.context.stored?.event.eventDate && eventDate < props.context.today) {
    return (
      <Notice
        icon="lock"
        title="This race is done"
        message="Its plan is read-only. If it was postponed, choose the new date to plan it again."
      />
    );
  }
  return (
    <>
      <TrainingCard />
      <TaperCard {...props} />
      <PlanPreviewCard {...props} />
      <ShapeCard />
    </>
  );
}
