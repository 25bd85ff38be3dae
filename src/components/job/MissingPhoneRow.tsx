import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSupplierRanking } from '../../hooks/dispatch/useSupplierRanking';
import { spacing } from '../../theme';
import type { JobSummary } from '../../types/api';
import { Button, IconText } from '../ui';

interface MissingPhoneRowProps {
  job: JobSummary;
}

/** Says why the supplier cannot be called, and leads to the form that takes their number. */
export function MissingPhoneRow({ job }: MissingPhoneRowProps): ReactElement {
  const navigation = useNavigation();
  // A job names its supplier but not the link, whose ID the form needs.
  const link = useSupplierRanking(job).data?.find(({ supplierId }) => supplierId === job.supplierId);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <IconText icon="call-outline" text="No phone number" />
      </View>
      {link && (
        <Button
          label="Add"
          aria-label="Add phone number"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('SupplierForm', { linkId: link.id })}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  button: { marginVertical: -spacing.md },
});
