import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import type { Ambiguity, ParseOptions } from '../../../formats/parse-activity-file';
import type { ImportSource } from '../../../stores/import-source';
import { Card } from '../../../ui/card';
import { Chips } from '../../../ui/fields/chips';
import { Field } from '../../../ui/fields/field';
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
  source: ImportSource;
  shouldShowErrors: boolean;
}

export const AmbiguityCard = observer(function AmbiguityCard({
  source,
  shouldShowErrors,
}: AmbiguityCardProps): ReactNode {
  const fields = QUESTIONS.flatMap(({ name, label, options }) => {
    const files = source.files.filter(({ ambiguities }) => ambiguities.includes(name));
    if (!files[0]) return [];
    const answer = source.answers[name] ?? null;
    return (
      <Field
        key={name}
        label={label}
        hint={describeFiles(files[0].name, files.length)}
        error={shouldShowErrors && answer === null ? 'Choose one' : undefined}
      >
        <Chips<string>
          columnCount={options.length}
          label={label}
          options={options}
          selection={answer}
          onPress={(value) => void source.setAnswers({ [name]: value })}
        />
      </Field>
    );
  });
  return fields.length > 0 && <Card title="The file doesn’t say">{fields}</Card>;
});
