import { screen, userEvent } from '@testing-library/react-native';

import { buildBuilding, buildDuvriVersion, buildSupplierLink } from '../../dev/memoryServer';
import type { MemoryRecords } from '../../dev/memoryServer/records';
import type { LocalFile } from '../services/device/types';
import { pressControl } from './controls';

export const DAMAGE = 'Burst pipe in the cellar.';

/** Two buildings, of which `saffi` has no DUVRI, and three plumbers in ranking order. */
export function buildStudioRecords(): Pick<MemoryRecords, 'buildings' | 'suppliers'> {
  return {
    buildings: [
      buildBuilding({ id: 'aurora', duvri: buildDuvriVersion() }),
      buildBuilding({ id: 'saffi', name: 'Palazzo Saffi' }),
    ],
    suppliers: [
      buildSupplierLink({ supplierId: 'ferri' }),
      buildSupplierLink({ supplierId: 'gallo', company: 'Termoidraulica Gallo' }),
      buildSupplierLink({ supplierId: 'russo', company: 'Tubi Russo' }),
    ],
  };
}

export function buildPickedPhoto(name = 'photo.jpg'): LocalFile {
  return { uri: `cache:${name}`, name, mimeType: 'image/jpeg', sizeBytes: 2000 };
}

/** Completes a plumbing job at Condominio Aurora, without sending it. */
export async function fillJob(): Promise<void> {
  await pressControl('radio', /Condominio Aurora/);
  await userEvent.press(screen.getByLabelText('Plumbing'));
  await userEvent.paste(screen.getByLabelText('What is damaged?'), DAMAGE);
  await screen.findByRole('button', { name: /^Send to / });
}
