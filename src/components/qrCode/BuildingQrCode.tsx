import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';

import type { BuildingSummary } from '../../types/api';
import { ERROR_CORRECTION_LEVEL, getQrCodeText } from '../../utils/qrCode';

/** Scanners need a blank margin of four modules, and the code is 29 modules wide. */
const QUIET_ZONE_RATIO = 4 / 29;

interface BuildingQrCodeProps {
  building: BuildingSummary;
  size: number;
  /** Receives the drawing, which can export itself as a PNG. */
  svgRef?: (svg: Svg | null) => void;
}

export function BuildingQrCode({ building, size, svgRef }: BuildingQrCodeProps): ReactElement {
  return (
    <View accessible role="img" aria-label={`QR code of ${building.name}`}>
      <QRCode
        value={getQrCodeText(building)}
        ecl={ERROR_CORRECTION_LEVEL}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        getRef={svgRef}
      />
    </View>
  );
}
