import { act, renderHook } from '@testing-library/react-native';

import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { ServicesProvider } from '../../context/ServicesContext';
import { useIncomingMessage } from './useIncomingMessage';

const offer = { title: 'Urgent job', body: 'Condominio Aurora', jobId: 'job-1' };
const cancellation = { title: 'Cancelled', body: 'Condominio Aurora', jobId: 'job-1' };
const otherOffer = { title: 'New job', body: 'Casa Navigli', jobId: 'job-2' };

function renderWithMessages(messages) {
  const services = createMemoryServices();
  const { result } = renderHook(useIncomingMessage, {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  for (const message of messages) {
    act(() => services.push.emitMessage(message));
  }
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('messages about different jobs are shown in turn', () => {
  const result = renderWithMessages([offer, otherOffer]);
  expect(result.current.message).toMatchObject(offer);

  act(() => jest.advanceTimersByTime(4_000));

  expect(result.current.message).toMatchObject(otherOffer);
});

test('a newer message about a job replaces the one on screen', () => {
  const result = renderWithMessages([offer, cancellation]);

  expect(result.current.message).toMatchObject(cancellation);
});

test('a newer message about a job replaces the queued one', () => {
  const result = renderWithMessages([otherOffer, offer, cancellation]);

  act(() => result.current.dismiss());
  expect(result.current.message).toMatchObject(cancellation);
  act(() => result.current.dismiss());

  expect(result.current.message).toBeNull();
});
