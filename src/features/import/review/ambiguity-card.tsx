import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { Ambiguity, ParseOptions } from '../../../formats/parse-activity-file';
import type { ImportFiles } from '../../../stores/import-files';
import { Card } from '../../../ui/card';
import { Field } from '../../../ui/fields/field';
import { SegmentedControl } from '../../../ui/fields/segmented-control';
import { describeFiles } from '../import-text';

const QUESTIONS: {
  [Name in Ambiguity]: {
    name: Name;
    label: string;
    options: { value: NonNullable<ParseOptions[Name]>; label: string }[];
  };
}[Ambiguity][] = [
  {
    name: 'distanceUnit',
    label: 'Which unit are the distances in?',
    options: [
      { value: 'km', label: 'Kilometres' },
      { value: 'mi', label: 'Miles' },
    ],
  },
  {
    name: 'dateOrder',
    label: 'What does 03/04 mean?',
    options: [
      { value: 'dmy', label: '3 April' },
      { value: 'mdy', label: 'March 4' },
    ],
  },
];

interface AmbiguityCardProps {
  source: ImportFiles;
  shouldShowErrors: boolean;
}

export const AmbiguityCard = observer(function AmbiguityCard({
  source,
  shouldShowErrors,
}: AmbiguityCardProps): ReactNode {
  const fields = QUESTIONS.flatMap(({ name, label, options }) => {
    const fileNames = source.listAmbiguousNames(name);
    if (fileNames[0] === undefined) return [];
    const answer = source.answers[name] ?? null;
    return (
      <Field
        key={name}
        label={label}
        hint={describeFiles(fileNames[0], fileNames.length)}
        error={shouldShowErrors && answer === null ? 'Choose one' : undefined}
      >
        <SegmentedControl<string>
          label={label}
          options={options}
          value={answer}
          onChange={(value) => void source.setAnswers({ [name]: value })}
        />
      </Field>
    );
  });
  return fields.length > 0 && <Card title="The file doesn’t say">{fields}</Card>;
});
