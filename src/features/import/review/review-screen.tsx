import type { FlashListRef } from '@shopify/flash-list';
import { Observer, observer } from 'mobx-react-lite';
import { useDeferredValue, useMemo, useRef, useState, type ReactNode } from 'react';
import { useEditor } from '../../../components/form/use-editor';
import { ModalHeader } from '../../../components/navigation';
import { useDependencies } from '../../../dependencies';
import type { ImportActivity } from '../../../domain/import/import-activity';
import { formatInteger } from '../../../domain/text/format-quantity';
import type { ImportReview } from '../../../stores/import-review';
import { Chips } from '../../../ui/fields/chips';
import { Column } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { Screen, useContentPadding } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme/metrics';
import { RefusedFilesNotice } from '../refused-files-notice';
import { SummaryCard } from '../summary-card';
import { AmbiguityCard } from './ambiguity-card';
import { OptionsCard } from './options-card';
import { ReviewFooter } from './review-footer';
import { buildReviewLists, type LeftOutEntry, type ReviewLists } from './review-lists';
import { ActivityRow, LeftOutRow } from './review-rows';
import { SportsCard } from './sports-card';

type ListItem = ImportActivity | LeftOutEntry;

const LIST_OPTIONS: { value: keyof ReviewLists; label: string }[] = [
  { value: 'new', label: 'New' },
  { value: 'duplicates', label: 'Duplicates' },
  { value: 'leftOut', label: 'Left out' },
];

interface ReviewScreenProps {
  review: ImportReview;
  saveImport: () => Promise<void>;
}

export const ReviewScreen = observer(function ReviewScreen({
  review,
  saveImport,
}: ReviewScreenProps): ReactNode {
  const { triggerHaptic } = useDependencies();
  const { source } = review;
  const { files, activities } = source;
  const { runWrite } = useEditor(review.hasUnsavedChoices);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [chosenListName, setChosenListName] = useState<keyof ReviewLists>('new');
  const [shouldShowErrors, setShouldShowErrors] = useState(false);

  const lists = useMemo(() => buildReviewLists(files, activities), [files, activities]);
  const listOptions = LIST_OPTIONS.filter(({ value }) => lists[value].length > 0).map(
    ({ value, label }) => ({ value, label: `${label} ${formatInteger(lists[value].length)}` }),
  );
  const listName =
    lists[chosenListName].length > 0 ? chosenListName : (listOptions[0]?.value ?? 'new');
  // The rows follow the header in a task of their own, so that neither blocks input for long.
  const items = useDeferredValue<ListItem[]>(lists[listName], []);
  const refusedFiles = files.filter(({ failure }) => failure !== null);

  async function submitReview(): Promise<void> {
    if (review.hasOpenQuestion) {
      setShouldShowErrors(true);
      listRef.current?.scrollToTop({ animated: true });
      return;
    }
    await saveImport();
    triggerHaptic('success');
  }

  return (
    <Screen header={<ModalHeader title="Review import" />}>
      <List<ListItem>
        ref={listRef}
        data={items}
        renderItem={({ item }) =>
          'reason' in item ? (
            <LeftOutRow entry={item} />
          ) : (
            <ActivityRow activity={item} review={review} />
          )
        }
        contentContainerStyle={useContentPadding({ hasBottomBar: true })}
        ListHeaderComponent={
          <Column gap="md" style={{ paddingBottom: SPACING.md }}>
            <Observer>
              {() => <SummaryCard summary={review.summary} outcome="to import" />}
            </Observer>
            <AmbiguityCard source={source} shouldShowErrors={shouldShowErrors} />
            <SportsCard review={review} shouldShowErrors={shouldShowErrors} />
            {refusedFiles.length > 0 && (
              <RefusedFilesNotice files={refusedFiles} message="You can import the rest." />
            )}
            <OptionsCard review={review} />
            {listOptions.length > 1 && (
              <Chips
                label="Show"
                fill="surface"
                options={listOptions}
                selection={listName}
                onPress={setChosenListName}
              />
            )}
            {listName === 'duplicates' && (
              <Text variant="caption">
                These won’t be counted twice. Tick one only if it was a separate session.
              </Text>
            )}
          </Column>
        }
      />
      <ReviewFooter
        review={review}
        shouldShowErrors={shouldShowErrors}
        onSubmit={() => runWrite(submitReview)}
      />
    </Screen>
  );
});
