import { BottomSheet, type BottomSheetMethods } from '@expo/ui/community/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Row } from './layout';
import { useSetSheet } from './sheet-host';
import { Text } from './text';
import { SPACING } from './theme/metrics';
import { usePalette } from './theme/palette-context';

/** `afterClose` runs once the sheet is gone: iOS presents no alert or modal while one closes. */
type CloseSheet = (afterClose?: () => void) => void;

const CloseSheetContext = createContext<CloseSheet | null>(null);

export function useCloseSheet(): CloseSheet {
  const closeSheet = use(CloseSheetContext);
  if (!closeSheet) throw new Error('useCloseSheet requires a Sheet ancestor');
  return closeSheet;
}

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Leaves room for the keyboard: a native sheet does not shrink its content. */
  isTyping?: boolean;
}

const TOP_CLEARANCE = 56;
const TYPING_HEIGHT_SHARE = 0.45;

/** Show it with `useSetSheet`. It opens when mounted, and removes itself once closed. */
export function Sheet({ title, footer, isTyping = false, children }: SheetProps): ReactNode {
  const { colors } = usePalette();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const setSheet = useSetSheet();
  const sheetRef = useRef<BottomSheetMethods>(null);
  const afterCloseRef = useRef<() => void>(undefined);

  const closeSheet = useCallback<CloseSheet>((afterClose) => {
    afterCloseRef.current = afterClose;
    sheetRef.current?.close();
  }, []);

  function handleClose(): void {
    setSheet(null);
    afterCloseRef.current?.();
  }

  return (
    <BottomSheet
      ref={sheetRef}
      enablePanDownToClose
      backgroundStyle={{
        backgroundColor: colors.sheet,
        padding: 0,
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
      }}
      onClose={handleClose}
    >
      <CloseSheetContext value={closeSheet}>
        <View
          style={{
            maxHeight: isTyping
              ? height * TYPING_HEIGHT_SHARE
              : height - insets.top - insets.bottom - TOP_CLEARANCE,
            paddingBottom: SPACING.lg,
          }}
        >
          <Row isSpread style={{ paddingLeft: SPACING.lg, paddingRight: SPACING.xs }}>
            <Text variant="heading" role="heading" numberOfLines={2}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label="Close sheet"
              variant="plain"
              onPress={() => closeSheet()}
            />
          </Row>
          <ScrollView
            nestedScrollEnabled
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingHorizontal: SPACING.lg, gap: SPACING.md }}
          >
            {children}
          </ScrollView>
          {footer && (
            <View
              style={{ paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.sm }}
            >
              {footer}
            </View>
          )}
        </View>
      </CloseSheetContext>
    </BottomSheet>
  );
}
