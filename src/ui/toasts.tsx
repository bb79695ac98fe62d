import type { PropsWithChildren, ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';
import { TextButton } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING } from './theme/metrics';
import { PaletteContext } from './theme/palette-context';
import { DARK_PALETTE } from './theme/themes';

interface ToastContent {
  message: string;
  detail?: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const DURATION_MS = { brief: 2500, extended: 7000 };
/** Clears the tab bar and a form's footer. */
const BOTTOM_CLEARANCE = 76;
const HEADER_CLEARANCE = 64;

let currentToastId: string | number | undefined;

function dismissCurrentToast(): void {
  if (currentToastId !== undefined) toast.dismiss(currentToastId);
  currentToastId = undefined;
}

function ToastView({ message, detail, isError, action }: ToastContent): ReactNode {
  const { colors } = DARK_PALETTE;
  return (
    <PaletteContext value={DARK_PALETTE}>
      <Row
        gap="md"
        style={{
          minHeight: 52,
          marginHorizontal: SPACING.lg,
          paddingHorizontal: SPACING.lg,
          borderRadius: RADIUS.button,
          borderWidth: 1,
          borderColor: colors.barMuted,
          backgroundColor: colors.surfaceInverse,
        }}
      >
        <Icon
          name={isError ? 'warning' : 'check'}
          color={isError ? 'danger' : 'success'}
          size={20}
        />
        <Column isFlexible style={{ paddingVertical: SPACING.md }}>
          <Text variant="bodyStrong">{message}</Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
        </Column>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              dismissCurrentToast();
              action.onPress();
            }}
          />
        )}
      </Row>
    </PaletteContext>
  );
}

function replaceToast(content: ToastContent): void {
  dismissCurrentToast();
  AccessibilityInfo.announceForAccessibility(content.message);
  currentToastId = toast.custom(<ToastView {...content} />, {
    duration: content.action || content.isError ? DURATION_MS.extended : DURATION_MS.brief,
    toasterId: content.isError ? 'errors' : undefined,
  });
}

/**
 * Replaces the current toast. An error appears at the top, where no keyboard can cover it. A toast
 * is slow to mount, so it follows the frame that shows the change it reports.
 */
export function showToast(content: ToastContent): void {
  requestAnimationFrame(() => setTimeout(() => replaceToast(content), 0));
}

/** The default iOS overlay is modal, which hides the app from VoiceOver while a toast shows. */
function NonModalOverlay({ children }: PropsWithChildren): ReactNode {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

const OverlayWrapper = Platform.OS === 'ios' ? NonModalOverlay : undefined;

export function ToastHost(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <>
      <Toaster
        ToasterOverlayWrapper={OverlayWrapper}
        position="bottom-center"
        offset={bottom + BOTTOM_CLEARANCE}
      />
      <Toaster
        ToasterOverlayWrapper={OverlayWrapper}
        id="errors"
        position="top-center"
        offset={top + HEADER_CLEARANCE}
      />
    </>
  );
}
