import type { BuildingSummary } from '../types/api';

/** Recovers from 25% damage, since the printed code hangs outdoors. */
export const ERROR_CORRECTION_LEVEL = 'Q';

export const SCAN_INSTRUCTION = 'Suppliers: scan with Portone to check in and out.';

export function getQrCodeText({ qrToken }: Pick<BuildingSummary, 'qrToken'>): string {
  return `b1:${qrToken}`;
}
