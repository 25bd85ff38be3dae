import { useState, type ReactElement, type ReactNode } from 'react';

import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';

interface DateTimeSheetProps {
  title: string;
  canConfirm?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Wraps an inline picker in a sheet, and reports the outcome once the closing animation has ended. */
export function DateTimeSheet({
  title,
  canConfirm = true,
  onConfirm,
  onCancel,
  children,
}: DateTimeSheetProps): ReactElement {
  const [state, setState] = useState<'open' | 'confirmed' | 'cancelled'>('open');
  return (
    <BottomSheet
      visible={state === 'open'}
      title={title}
      onClose={() => setState('cancelled')}
      onHidden={state === 'confirmed' ? onConfirm : onCancel}
      footer={<Button label="Done" disabled={!canConfirm} onPress={() => setState('confirmed')} />}
    >
      {children}
    </BottomSheet>
  );
}
