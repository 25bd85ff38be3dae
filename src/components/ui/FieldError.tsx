import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconText } from './IconText';

interface FieldErrorProps {
  message: string | null | undefined;
}

/** The validation message under a field. Renders nothing without a `message`. */
export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  return message ? (
    <View accessible role="alert" aria-live="polite">
      <IconText icon="alert-circle" color="danger" text={message} />
    </View>
  ) : null;
}
