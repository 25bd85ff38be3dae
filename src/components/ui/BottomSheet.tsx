import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsSettled } from './useIsSettled';

export interface SheetProps {
  visible: boolean;
  /** Called for the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Called once the sheet is gone. Show a snackbar or present another modal only from here. */
  onHidden?: () => void;
}

interface BottomSheetProps extends SheetProps {
  title: string;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
  /** Set to false when `children` is a list that scrolls by itself; the sheet then has full height. */
  scrollable?: boolean;
  children?: ReactNode;
}

interface SheetContentProps {
  children: ReactNode;
}

/** Scrolls to its end when the keyboard opens, which is where a sheet has its text field. */
function SheetContent({ children }: SheetContentProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (isKeyboardVisible) {
      scrollView.current?.scrollToEnd({ animated: false });
    }
  }, [isKeyboardVisible, height]);
  return (
    <ScrollView
      ref={scrollView}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export function BottomSheet({
  visible,
  onClose,
  onHidden,
  title,
  footer,
  scrollable = true,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();
  // The second tap of a double tap must not press the footer of a sheet that is opening or closing.
  const isSettled = useIsSettled(visible);
  // onModalHide precedes iOS's dismissal of the view controller, which would take a newly presented one with it.
  const hiddenHandler = Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: onHidden };
  return (
    <Modal
      isVisible={visible}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalWillShow={Keyboard.dismiss}
      {...hiddenHandler}
      animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
      animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
      animationInTiming={250}
      animationOutTiming={200}
      backdropOpacity={0.45}
      backdropTransitionOutTiming={200}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, !scrollable && styles.fill, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={3} style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" color="secondary" onPress={onClose} />
          </View>
          {scrollable ? <SheetContent>{children}</SheetContent> : <View style={styles.fill}>{children}</View>}
          {footer ? <View style={[styles.footer, !isSettled && styles.untouchable]}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: layout.gutter,
    paddingRight: spacing.sm,
  },
  content: {
    gap: spacing.lg,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  untouchable: { pointerEvents: 'none' },
  footer: { gap: spacing.sm, paddingHorizontal: layout.gutter, paddingTop: spacing.sm },
});
