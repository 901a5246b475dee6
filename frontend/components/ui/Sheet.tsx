import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import Animated, { SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { SheetHeader } from './SheetHeader';
import { useTheme } from './theme';
import { contentColumn, radii, shadows, spacing } from './tokens';

const HANDLE_HEIGHT = 16;
/** Without it the sheet takes horizontal drags too, and rows inside it cannot scroll on Android. */
const DRAG_ACTIVATION_RANGE_Y: [number, number] = [-10, 10];

export interface SheetProps {
  /** Adds the header row, with a close button. */
  title?: string;
  subtitle?: string;
  /** Adds a back button before the title. */
  onBack?: () => void;
  onClose: () => void;
  /** Reports how much of the screen's height the sheet covers. */
  onHeightChange?: (height: number) => void;
  /** The share of the window's height past which the content scrolls. */
  maxHeightRatio?: number;
  /** `false` leaves drags to the content, such as a colour picker. The handle still drags. */
  isContentDraggable?: boolean;
  testID?: string;
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It is open while mounted, and the screen behind it stays live. */
export function Sheet({
  title,
  subtitle,
  onBack,
  onClose,
  onHeightChange,
  maxHeightRatio = 0.85,
  isContentDraggable = true,
  testID,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [columnHeight, setColumnHeight] = useState(windowHeight);
  // The keyboard shortens the column, and BottomSheet clips the top of a sheet that is taller than it.
  const maxHeight = Math.min(windowHeight * maxHeightRatio, columnHeight - insets.top);

  function updateColumnHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen under another route can be laid out with no size.
    if (layout.height > 0) setColumnHeight(layout.height);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <Animated.View
        exiting={SlideOutDown.duration(260)}
        pointerEvents="box-none"
        testID="sheet-column"
        onLayout={updateColumnHeight}
        style={styles.column}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          enablePanDownToClose
          enableOverDrag={false}
          enableContentPanningGesture={isContentDraggable}
          activeOffsetY={DRAG_ACTIVATION_RANGE_Y}
          maxDynamicContentSize={maxHeight}
          topInset={insets.top}
          onClose={onClose}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              testID={testID}
              onLayout={(event) =>
                onHeightChange?.(Math.min(event.nativeEvent.layout.height + HANDLE_HEIGHT, maxHeight))
              }
              style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
            >
              {title !== undefined && (
                <SheetHeader title={title} subtitle={subtitle} onBack={onBack} onClose={onClose} />
              )}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A sheet that dims and blocks the rest of the app, tab bar included. */
export function ModalSheet(props: SheetProps): ReactElement {
  return (
    <Overlay onDismiss={props.onClose}>
      <Sheet {...props} />
    </Overlay>
  );
}

function SheetBackground(): ReactElement {
  const { colors } = useTheme();
  return <View style={[StyleSheet.absoluteFill, styles.background, { backgroundColor: colors.card }]} />;
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleBar, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  column: { ...contentColumn, flex: 1 },
  background: { ...shadows.sheet, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: spacing.sm },
  handleBar: { width: 36, height: 5, borderRadius: radii.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
