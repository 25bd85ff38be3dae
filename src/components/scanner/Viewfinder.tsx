import { useIsFocused, useNavigation } from '@react-navigation/native';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, maxFontScale, radius, spacing } from '../../theme';
import { AppText, FocusedStatusBar, Icon, IconButton, Touchable } from '../ui';
import { ScanFrame } from './ScanFrame';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };
const TEXT_PROPS = { color: 'inverse', align: 'center', maxFontSizeMultiplier: maxFontScale.fixed } as const;

interface ViewfinderProps {
  title: string;
  subtitle: string;
  hasPermission: boolean;
  /** True while a scanned code is being sent. */
  isRecording: boolean;
  onScan: (code: string) => void;
  onCameraError: () => void;
}

export function Viewfinder({
  title,
  subtitle,
  hasPermission,
  isRecording,
  onScan,
  onCameraError,
}: ViewfinderProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const torchColor = isTorchOn ? 'default' : 'inverse';

  return (
    <View style={styles.screen}>
      <FocusedStatusBar style="light" />
      {hasPermission && isFocused && (
        <CameraView
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={({ data }) => onScan(data)}
          onMountError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.panel}>
        <View style={[styles.header, { marginTop: insets.top + spacing.sm }]}>
          <IconButton
            icon="close"
            label="Close"
            color="inverse"
            onPress={navigation.goBack}
            style={styles.closeButton}
          />
          <View style={styles.titles}>
            <AppText {...TEXT_PROPS} role="heading" variant="title" numberOfLines={1}>
              {title}
            </AppText>
            <AppText {...TEXT_PROPS} variant="secondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          </View>
        </View>
      </View>
      <ScanFrame size={Math.floor(Math.min(width * 0.7, height * 0.38))} />
      <View style={[styles.panel, styles.bottomPanel]}>
        <View accessible aria-live="polite" style={styles.instruction}>
          {isRecording && <ActivityIndicator aria-hidden color={colors.textInverse} />}
          <AppText {...TEXT_PROPS} style={styles.instructionText}>
            {isRecording ? 'Recording the time…' : 'Point the camera at the QR code above the nameplate.'}
          </AppText>
        </View>
        <Touchable
          role="switch"
          aria-label="Torch"
          aria-checked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={[styles.torch, isTorchOn && styles.torchOn, { marginBottom: insets.bottom + spacing.xl }]}
        >
          <Icon name={isTorchOn ? 'flashlight' : 'flashlight-outline'} size={22} color={torchColor} />
          <AppText {...TEXT_PROPS} variant="bodyStrong" color={torchColor}>
            Torch
          </AppText>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.media },
  // The panels have no vertical padding, so that they are equally tall and the frame is at the camera's centre.
  panel: { flex: 1, paddingHorizontal: layout.gutter, backgroundColor: colors.scrim },
  header: { flexDirection: 'row', paddingRight: layout.touchTarget },
  closeButton: { backgroundColor: colors.highlight },
  titles: { flex: 1, paddingHorizontal: spacing.sm },
  bottomPanel: { alignItems: 'center', justifyContent: 'space-between' },
  instruction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xl,
    maxWidth: 280,
  },
  instructionText: { flexShrink: 1 },
  torch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: layout.controlHeight,
    paddingHorizontal: spacing.xxl,
    borderRadius: radius.round,
    backgroundColor: colors.highlight,
  },
  torchOn: { backgroundColor: colors.card },
});
