import {
  createContext,
  use,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';

/** Null removes the current sheet. */
type SetSheet = (sheet: ReactElement | null) => void;

const SetSheetContext = createContext<SetSheet | null>(null);

/** Mounts one sheet beside its screen, outside any scroll view, recycled cell or gesture area. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [sheet, setSheet] = useState<ReactElement | null>(null);
  return (
    <SetSheetContext value={setSheet}>
      {children}
      {sheet}
    </SetSheetContext>
  );
}

export function useSetSheet(): SetSheet {
  const setSheet = use(SetSheetContext);
  if (!setSheet) throw new Error('useSetSheet requires a SheetHost ancestor');
  return setSheet;
}
