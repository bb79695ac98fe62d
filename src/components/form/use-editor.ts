import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useDependencies } from '../../dependencies';
import { goBack } from '../navigation';
import { useWrite, type Writer } from '../use-write';

export interface Editor extends Pick<Writer, 'runWrite'> {
  /** Leaves without the discard prompt, after a successful write. */
  closeEditor: (navigate?: () => void) => void;
}

/** Asks before an edited form is left, whether by its close button or by the back gesture. */
export function useEditor(isDirty: boolean): Editor {
  const navigation = useNavigation();
  const { showDialog } = useDependencies();
  const { runWrite, stopWriting } = useWrite();
  const isSavedRef = useRef(false);

  function confirmDiscard(): Promise<boolean | null> {
    return showDialog({
      title: 'Discard your changes?',
      cancelLabel: 'Keep editing',
      actions: [{ label: 'Discard', value: true, isDestructive: true }],
    });
  }

  usePreventRemove(isDirty, ({ data }) => {
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return {
    runWrite,
    closeEditor(navigate = goBack) {
      isSavedRef.current = true;
      stopWriting();
      Keyboard.dismiss();
      navigate();
    },
  };
}
