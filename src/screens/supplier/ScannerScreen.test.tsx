import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  buildJob,
  buildOpenVisit,
  buildSupplier,
  buildVisit,
  createMemoryServer,
  HttpError,
  NetworkError,
} from '../../../dev/memoryServer';
import { renderScreen } from '../../testing/render';

const CODE = 'b1:q7Hk2mXw9ZpL4vNc8RtB1s';
const SCAN_ROUTE = '/jobs/{id}/visits';
const job = buildJob({ status: 'active', allowedActions: ['scan'] });

const mockGetPermission = jest.fn();

jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  const getMethod = () => mockGetPermission();
  return {
    CameraView: (props) => <View aria-label="Camera" {...props} />,
    useCameraPermissions: jest.requireActual('expo').createPermissionHook({ getMethod, requestMethod: getMethod }),
  };
});

beforeEach(() => {
  mockGetPermission.mockResolvedValue({ granted: true, canAskAgain: true });
});

function renderScanner(handleScan = jest.fn(), records = {}) {
  const server = createMemoryServer({ user: buildSupplier(), jobs: [job], ...records });
  server.addRoute('POST', SCAN_ROUTE, handleScan);
  return renderScreen('Scanner', { jobId: job.id }, { server });
}

function returnResult(outcome, visit) {
  return jest.fn().mockReturnValue({ outcome, visit });
}

function refuseScan(code, message) {
  return jest.fn().mockRejectedValue(new HttpError(409, { code, message }));
}

async function showCode() {
  fireEvent(await screen.findByLabelText('Camera'), 'barcodeScanned', { data: CODE });
}

test('a check-in shows the server time and then returns to the job', async () => {
  const { services } = await renderScanner(returnResult('checked_in', buildOpenVisit(job)));

  await showCode();

  expect(await screen.findByText('Checked in')).toBeOnTheScreen();
  expect(screen.getByText('08:15')).toBeOnTheScreen();
  expect(services.haptics.play).toHaveBeenCalledWith('success');
  await waitFor(() => expect(services.snackbar.show).toHaveBeenCalledWith('Checked in at 08:15'));
  expect(screen.queryByText('Checked in')).not.toBeOnTheScreen();
});

test('a code seen on several frames is sent once', async () => {
  const { server } = await renderScanner(returnResult('checked_in', buildOpenVisit(job)));
  const { onBarcodeScanned } = (await screen.findByLabelText('Camera')).props;

  await act(async () => [CODE, CODE, CODE].forEach((data) => onBarcodeScanned({ data })));

  await screen.findByText('Checked in');
  expect(server.getRequests('POST', SCAN_ROUTE).map(({ body }) => body)).toEqual([
    { id: expect.any(String), scan: CODE, expectedAction: 'check_in' },
  ]);
});

test('an open visit of another job in the building is checked out and named', async () => {
  const otherJob = buildJob({ number: 7, workType: 'Heating', buildingId: job.buildingId });
  const { server } = await renderScanner(returnResult('checked_out', buildVisit(otherJob)), {
    visits: [buildOpenVisit(otherJob)],
  });
  await screen.findByText('Scan to check out');

  await showCode();

  expect(await screen.findByText(/belongs to Job 7 \(Heating\)/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Duration: 2 h 26 min')).toBeOnTheScreen();
  expect(server.getRequests('POST', SCAN_ROUTE)[0]?.body).toMatchObject({ expectedAction: 'check_out' });
});

test('an open visit in another building still expects a check-in, and the refusal links to its job', async () => {
  const otherJob = buildJob({ status: 'active', damageDescription: 'Boiler is cold.' });
  const { server } = await renderScanner(refuseScan('checked_in_elsewhere', 'Check out of Casa Navigli first'), {
    jobs: [job, otherJob],
    visits: [buildOpenVisit(otherJob)],
  });

  await showCode();

  expect(await screen.findByText('Check out of Casa Navigli first')).toBeOnTheScreen();
  expect(server.getRequests('POST', SCAN_ROUTE)[0]?.body).toMatchObject({ expectedAction: 'check_in' });
  await userEvent.press(screen.getByRole('button', { name: 'Go to that job' }));
  expect(await screen.findByText('Boiler is cold.')).toBeOnTheScreen();
});

test('a retry repeats the ID and the action, even after the check-in has become known', async () => {
  const visit = buildOpenVisit(job);
  const { server } = await renderScanner(returnResult('checked_in', visit).mockRejectedValueOnce(new NetworkError()));
  await showCode();
  await screen.findByText('Connect to record your arrival');
  server.records.visits.push(visit);
  await act(async () => server.emit({ type: 'change', topics: ['visits'], jobId: job.id }));

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  await screen.findByText('Checked in');
  const [first, second] = server.getRequests('POST', SCAN_ROUTE);
  expect(second?.body).toEqual(first?.body);
});

test.each([
  ['wrong_building', 'This code belongs to another building'],
  ['unknown_code', 'This is not a Portone code'],
  ['not_checked_in', 'Your visit here has already ended.'],
])('the refusal %s is shown as given, and the next scan has a new ID', async (code, message) => {
  const { server, services } = await renderScanner(refuseScan(code, message));

  await showCode();
  await screen.findByText(message);
  await userEvent.press(screen.getByRole('button', { name: 'Scan again' }));
  await showCode();
  await screen.findByText(message);

  const [first, second] = server.getRequests('POST', SCAN_ROUTE);
  expect(second?.body.id).not.toBe(first?.body.id);
  expect(services.haptics.play).toHaveBeenCalledWith('error');
});

test('an ignored scan says so', async () => {
  await renderScanner(returnResult('ignored', buildOpenVisit(job)));

  await showCode();

  expect(await screen.findByText('Repeat scan ignored')).toBeOnTheScreen();
  expect(screen.getByText(/You checked in at 08:15/)).toBeOnTheScreen();
});

test('the torch switch drives the camera', async () => {
  await renderScanner();

  await userEvent.press(await screen.findByRole('switch', { name: 'Torch' }));

  expect(screen.getByLabelText('Camera')).toHaveProp('enableTorch', true);
});

test('offline, the camera is replaced by a request to connect', async () => {
  const { services } = await renderScanner();
  await screen.findByLabelText('Camera');

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByText('Connect to record your arrival')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Camera')).not.toBeOnTheScreen();
});

test('the camera opens once the permission has been granted in the settings', async () => {
  mockGetPermission.mockResolvedValue({ granted: false, canAskAgain: false });
  const { services } = await renderScanner();
  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(services.links.openSettings).toHaveBeenCalled();

  mockGetPermission.mockResolvedValue({ granted: true, canAskAgain: true });
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(await screen.findByLabelText('Camera')).toBeOnTheScreen();
});

test('a camera that fails to start can be restarted', async () => {
  await renderScanner();

  fireEvent(await screen.findByLabelText('Camera'), 'mountError', { message: 'In use' });
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByLabelText('Camera')).toBeOnTheScreen();
});

test('a job that allows no scan opens no camera', async () => {
  await renderScanner(jest.fn(), { jobs: [{ ...job, status: 'cancelled', allowedActions: [] }] });

  expect(await screen.findByText('This job is not active')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Camera')).not.toBeOnTheScreen();
});
