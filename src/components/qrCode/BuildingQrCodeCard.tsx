import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../theme';
import type { BuildingSummary } from '../../types/api';
import { Card, ListRow } from '../ui';
import { BuildingQrCode } from './BuildingQrCode';

const THUMBNAIL_SIZE = 84;

interface BuildingQrCodeCardProps {
  building: BuildingSummary;
}

export function BuildingQrCodeCard({ building }: BuildingQrCodeCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card aria-label="QR code" onPress={() => navigation.navigate('BuildingQrCode', { buildingId: building.id })}>
      <ListRow
        leading={
          <View style={styles.thumbnail}>
            <BuildingQrCode building={building} size={THUMBNAIL_SIZE} />
          </View>
        }
        title="QR code"
        subtitle="Print it and hang it above the nameplate."
        maxLineCount={0}
        chevron
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { overflow: 'hidden', borderWidth: 1, borderColor: colors.divider, borderRadius: radius.control },
});
