import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import type Svg from 'react-native-svg';

import { useServices } from '../../context/ServicesContext';
import { replaceQrToken } from '../../services/api/generated';
import type { Building, BuildingSummary } from '../../types/api';
import { buildQrSheetHtml } from '../../utils/qrSheet';
import { queryKeys } from '../queryKeys';

function getFileName({ name }: BuildingSummary, extension: string): string {
  return `QR code ${name}.${extension}`;
}

/** Takes the QR code on screen, and shares it as a PNG. */
export function useShareQrImage(building: BuildingSummary): UseMutationResult<void, Error, Svg> {
  const { files, sharing, snackbar } = useServices();
  return useMutation({
    async mutationFn(svg: Svg) {
      const base64 = await new Promise<string>((resolve) => svg.toDataURL(resolve));
      const destination = { directory: 'downloads/qrCodes', name: getFileName(building, 'png'), mimeType: 'image/png' };
      await sharing.shareFile(await files.write(base64, 'base64', destination));
    },
    onError: () => snackbar.show('The image could not be shared. Try again.'),
  });
}

export function useShareQrSheet(building: BuildingSummary): UseMutationResult<void, Error, void> {
  const { print, snackbar } = useServices();
  return useMutation({
    mutationFn: async () => print.sharePdf(await buildQrSheetHtml(building), getFileName(building, 'pdf')),
    onError: () => snackbar.show('The sheet could not be created. Try again.'),
  });
}

export function useReplaceQrCode(buildingId: string): UseMutationResult<Building, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await replaceQrToken({ path: { buildingId } })).data,
    onSuccess: (building) => queryClient.setQueryData(queryKeys.buildings.detail(buildingId), building),
    // Lists hold the token too, and a request whose response was lost may still have replaced it.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.buildings.all }),
  });
}
