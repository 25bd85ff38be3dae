import { useServices } from '../context/ServicesContext';

interface ExternalLinks {
  callPhone: (phoneNumber: string) => void;
  openMaps: (address: string) => void;
}

/** Hands off to the phone's dialer and maps apps, and shows a message if no app takes the link. */
export function useExternalLinks(): ExternalLinks {
  const { links, snackbar } = useServices();
  return {
    callPhone(phoneNumber) {
      links
        .openDialer(phoneNumber)
        .catch(() => snackbar.show(`This device can’t make calls. The number is ${phoneNumber}.`));
    },
    openMaps(address) {
      links.openMaps(address).catch(() => snackbar.show('No maps app could open this address.'));
    },
  };
}
