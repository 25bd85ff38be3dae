import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import {
  buildEditableJob,
  buildMaterialLine,
  buildSupplier,
  buildUpdate,
  createMemoryServer,
} from '../../../dev/memoryServer';
import { enqueueWrite } from '../../stores/queue/queueActions';
import { useQueueStore } from '../../stores/queue/queueStore';
import { buildLineWrite, buildUpdateWrite, JOB_ID, savePhoto } from '../../testing/queue';
import { renderComponent } from '../../testing/render';
import { useWorkTotals } from './useWorkTotals';

function Totals({ job }) {
  const { updates, report } = useWorkTotals(job);
  return <Text>{`${updates.count} ${updates.lastStatus}, ${updates.photoCount} photo, ${report.materialsCents}`}</Text>;
}

test.each([1, 60])('pending writes are added to the totals of %i sent updates and one line', async (count) => {
  const job = buildEditableJob({
    id: JOB_ID,
    updates: { count, photoCount: 0, lastStatus: 'started', lastCreatedAt: null },
  });
  const server = createMemoryServer({
    user: buildSupplier(),
    updates: Array.from({ length: count }, () => buildUpdate(job)),
    reportLines: [buildMaterialLine(job)],
  });
  const { services } = await renderComponent(<Totals job={job} />, { server });
  const queue = { store: useQueueStore.getStore(), files: services.files };

  await act(async () => {
    await enqueueWrite(queue, buildUpdateWrite('update-1', [await savePhoto(queue.files)]));
    await enqueueWrite(queue, buildLineWrite('addLine', 'line-1', 100));
  });

  expect(await screen.findByText(`${count + 1} done, 1 photo, 3850`)).toBeOnTheScreen();
});
