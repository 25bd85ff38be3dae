import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg from 'react-native-svg';

import { buildBuilding, createMemoryServer } from '../../../dev/memoryServer';
import { pressButton } from '../../testing/controls';
import { renderScreen } from '../../testing/render';

async function renderQrCode(building = buildBuilding()) {
  const server = createMemoryServer({ buildings: [building] });
  const environment = await renderScreen('BuildingQrCode', { buildingId: building.id }, { server });
  await screen.findByLabelText(`QR code of ${building.name}`);
  return environment;
}

function getDrawnText() {
  return screen.UNSAFE_getByType(QRCode).props.value;
}

test('the image of the code on screen is shared under the name of the building', async () => {
  const { services } = await renderQrCode();
  screen.UNSAFE_getByType(Svg).instance.toDataURL = (callback) => callback('UE5H');

  await pressButton('Share image');

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'QR code Condominio Aurora.png', mimeType: 'image/png', sizeBytes: 3 }),
    ),
  );
});

test('the sheet holds the name and address as text, never as markup', async () => {
  const { services } = await renderQrCode(buildBuilding({ name: '<b>Libertà</b> & C.', street: 'Via "Roma" <1>' }));

  await pressButton('Printable PDF');

  await waitFor(() => expect(services.print.sharePdf).toHaveBeenCalled());
  const [html] = jest.mocked(services.print.sharePdf).mock.lastCall;
  expect(html).toContain('&#60;b&#62;Libertà&#60;/b&#62; &#38; C.');
  expect(html).toContain('Via &#34;Roma&#34; &#60;1&#62;, 20121 Milano (MI)');
  expect(html).not.toContain('<b>');
});

test('a sheet that cannot be created is reported', async () => {
  const { services } = await renderQrCode();
  jest.mocked(services.print.sharePdf).mockRejectedValue(new Error('No space left on device'));

  await pressButton('Printable PDF');

  await waitFor(() =>
    expect(services.snackbar.show).toHaveBeenCalledWith('The sheet could not be created. Try again.'),
  );
});

test('the code is replaced only after a confirmation', async () => {
  const building = buildBuilding();
  const { server } = await renderQrCode(building);
  const oldText = getDrawnText();

  await pressButton('Replace this code');
  expect(server.getRequests('POST', '/buildings/{id}/qr-token')).toEqual([]);
  await pressButton('Replace code');

  await waitFor(() => expect(getDrawnText()).not.toBe(oldText));
  expect(getDrawnText()).toBe(`b1:${building.qrToken}`);
});
