import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactNode } from 'react';
import { useDependencies } from '../../dependencies';
import { ImportFlow } from '../../stores/import-flow';
import { useStores } from '../../stores/store-context';
import { ReadingScreen } from './reading-screen';
import { ResultScreen } from './result-screen';
import { ReviewScreen } from './review/review-screen';
import { StartScreen } from './start-screen';

export const ImportScreen = observer(function ImportScreen(): ReactNode {
  const stores = useStores();
  const dependencies = useDependencies();
  const [flow] = useState(() => new ImportFlow(stores, dependencies));
  useEffect(() => () => flow.cancelReading(), [flow]);

  const { stage } = flow;
  switch (stage.name) {
    case 'start':
    case 'unreadable':
      return (
        <StartScreen
          refusedFiles={stage.name === 'unreadable' ? stage.files : null}
          onChooseFiles={() => void flow.chooseFiles()}
        />
      );
    case 'reading':
      return <ReadingScreen progress={stage.progress} onCancel={() => flow.cancelReading()} />;
    case 'review':
      return <ReviewScreen review={stage.review} saveImport={() => flow.saveImport()} />;
    case 'done':
      return <ResultScreen result={stage.result} onUndone={() => flow.returnToStart()} />;
  }
});
