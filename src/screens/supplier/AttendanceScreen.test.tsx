import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildAttendance,
  buildJob,
  buildOpenVisit,
  buildSupplier,
  buildVisit,
  createMemoryServer,
} from '../../../dev/memoryServer';
import { renderTab } from '../../testing/render';

const job = buildJob();
const openVisit = buildOpenVisit(job, { checkInAt: '2027-01-10T08:00:00Z' });
const autoClosedVisit = buildVisit(job, {
  checkInAt: '2027-01-06T13:00:00Z',
  checkOutAt: '2027-01-07T03:00:00Z',
  durationSeconds: 50_400,
  autoClosed: true,
});
const january = buildAttendance({
  items: [openVisit, autoClosedVisit, buildVisit(job)],
  days: [
    { date: '2027-01-05', totalSeconds: 8760 },
    { date: '2027-01-06', totalSeconds: 50_400 },
    { date: '2027-01-10', totalSeconds: 0 },
  ],
  totalSeconds: 59_160,
  autoClosedSeconds: 50_400,
});

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T09:24:07Z'), advanceTimers: true });
});

afterEach(() => {
  jest.useRealTimers();
});

function renderAttendance(records = {}) {
  return renderTab('Attendance', {
    server: createMemoryServer({ user: buildSupplier(), attendance: [january], ...records }),
  });
}

test('the total names the auto-closed hours separately', async () => {
  await renderAttendance();

  expect(await screen.findByLabelText('Monthly total: 16 h 26 min')).toBeOnTheScreen();
  expect(screen.getByText('Includes 14 h auto-closed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hours per day: 5 Jan, 2 h 26 min; 6 Jan, 14 h')).toBeOnTheScreen();
});

test('visits are grouped by the day of their check-in, newest first', async () => {
  await renderAttendance();

  const headings = await screen.findAllByText(/^(Today|\w{3} \d Jan)$/);

  expect(headings.map((heading) => heading.props.children)).toEqual(['Today', 'Wed 6 Jan', 'Tue 5 Jan']);
  expect(screen.getByRole('button', { name: 'Since 09:00' })).toHaveTextContent(/On site/);
  expect(screen.getByRole('button', { name: '14:00 – 04:00 on 7 Jan' })).toHaveTextContent(/Auto-closed/);
  expect(screen.getByRole('button', { name: '08:15 – 10:41' })).toHaveTextContent(/Condominio Aurora.*2 h 26 min/);
});

test('the month selector goes back across the new year but not into the future', async () => {
  const { server } = await renderAttendance();
  expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();

  await userEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(await screen.findByText('No visits in December 2026')).toBeOnTheScreen();
  expect(server.getRequests('GET', '/attendance').at(-1)?.query).toEqual({ month: '2026-12', timeZone: 'Europe/Rome' });
  await userEvent.press(screen.getByRole('button', { name: 'Go to this month' }));
  expect(screen.getByText('January 2027')).toBeOnTheScreen();
});

test('the export shares the CSV of the month in the time zone of the device', async () => {
  const { services } = await renderAttendance();
  const download = jest.spyOn(services.files, 'download');

  await userEvent.press(await screen.findByRole('button', { name: 'Export CSV' }));

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Attendance January 2027.csv' }),
    ),
  );
  expect(download.mock.calls[0]?.[0]).toEqual({
    url: 'http://portone.test/attendance.csv?month=2027-01&timeZone=Europe%2FRome',
    headers: { Authorization: 'Bearer session-token' },
  });
});

test('a failed export is reported', async () => {
  const { services } = await renderAttendance();
  jest.spyOn(services.files, 'download').mockRejectedValue(new Error('Network request failed'));

  await userEvent.press(await screen.findByRole('button', { name: 'Export CSV' }));

  await waitFor(() => expect(services.snackbar.show).toHaveBeenCalledWith(expect.stringContaining('export failed')));
});

test('the On site banner shows the elapsed time and opens the job', async () => {
  await renderAttendance({ jobs: [job], visits: [openVisit] });
  const banner = await screen.findByRole('button', { name: 'On site at Condominio Aurora' });
  expect(banner).toHaveTextContent(/01:2\d:\d\d/);

  await userEvent.press(banner);

  expect(await screen.findByText(job.damageDescription)).toBeOnTheScreen();
});

test('offline, the banner of a cached open visit older than 14 hours says that it was auto-closed', async () => {
  const { services } = await renderAttendance({
    jobs: [job],
    visits: [buildOpenVisit(job, { checkInAt: '2027-01-09T19:00:00Z' })],
  });
  await screen.findByRole('button', { name: 'On site at Condominio Aurora' });

  act(() => services.connectivity.setOnline(false));

  expect(await screen.findByRole('button', { name: 'Visit auto-closed at Condominio Aurora' })).toBeOnTheScreen();
});

test('offline, a cached open visit older than 14 hours counts as auto-closed in the total', async () => {
  jest.setSystemTime(new Date('2027-01-10T22:00:01Z'));
  const { services } = await renderAttendance();
  await screen.findByLabelText('Monthly total: 16 h 26 min');

  act(() => services.connectivity.setOnline(false));

  expect(await screen.findByLabelText('Monthly total: 30 h 26 min')).toBeOnTheScreen();
  expect(screen.queryByText('On site')).not.toBeOnTheScreen();
});
