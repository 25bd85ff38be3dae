import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type Svg from 'react-native-svg';

import { useShareQrImage, useShareQrSheet } from '../../hooks/qrCode/useQrCodeActions';
import { layout, spacing } from '../../theme';
import type { BuildingSummary } from '../../types/api';
import { formatFullAddress } from '../../utils/address';
import { SCAN_INSTRUCTION } from '../../utils/qrCode';
import { ActionBar, AppText, Button, Card, DetailHeader, IconText, ScrollScreen } from '../ui';
import { BuildingQrCode } from './BuildingQrCode';
import { ReplaceQrCodeButton } from './ReplaceQrCodeButton';

const MAX_CODE_SIZE = 280;

interface QrCodeViewProps {
  building: BuildingSummary;
}

/** The QR code screen of a loaded building: a preview of the sheet, and the ways to share it. */
export function QrCodeView({ building }: QrCodeViewProps): ReactElement {
  const { width } = useWindowDimensions();
  const shareImage = useShareQrImage(building);
  const shareSheet = useShareQrSheet(building);
  const [svg, setSvg] = useState<Svg | null>(null);
  const codeSize = Math.min(width - 2 * (layout.gutter + layout.cardPadding), MAX_CODE_SIZE);

  return (
    <ScrollScreen
      header={<DetailHeader title="QR code" subtitle={building.name} />}
      footer={
        <ActionBar
          secondary={
            <Button
              label="Image"
              aria-label="Share image"
              icon="image-outline"
              variant="outline"
              loading={shareImage.isPending}
              onPress={() => svg && shareImage.mutate(svg)}
            />
          }
        >
          <Button
            label="Printable PDF"
            icon="print"
            loading={shareSheet.isPending}
            onPress={() => shareSheet.mutate()}
          />
        </ActionBar>
      }
    >
      <Card>
        <View style={styles.sheet}>
          <AppText variant="title" align="center" numberOfLines={2}>
            {building.name}
          </AppText>
          <AppText variant="secondary" align="center" numberOfLines={2}>
            {formatFullAddress(building)}
          </AppText>
          <BuildingQrCode building={building} size={codeSize} svgRef={setSvg} />
          <AppText variant="secondaryStrong" color="primaryDark" align="center">
            {SCAN_INSTRUCTION}
          </AppText>
        </View>
      </Card>
      <IconText icon="information-circle" text="Print it on A4 and hang it above the nameplate, sheltered from rain." />
      <ReplaceQrCodeButton buildingId={building.id} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  sheet: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
