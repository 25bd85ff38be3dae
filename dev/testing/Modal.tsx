import { useEffect, useEffectEvent, useRef, type ComponentType, type ReactElement } from 'react';
import { Platform, type ModalProps } from 'react-native';

const PresetModal = jest.requireActual<{ default: ComponentType<ModalProps> }>(
  '@react-native/jest-preset/jest/mocks/Modal',
).default;

/** The Jest preset's Modal, plus the `onDismiss` event that iOS sends once a modal has been dismissed. */
export function Modal(props: ModalProps): ReactElement {
  const { visible = true, onDismiss } = props;
  const wasVisible = useRef(visible);
  const reportDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) {
      reportDismissal();
    }
    wasVisible.current = visible;
  }, [visible]);

  return <PresetModal {...props} />;
}
