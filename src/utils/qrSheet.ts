import { toString as renderQrCode } from 'qrcode';

import { colors, logoShapes } from '../theme';
import type { BuildingSummary } from '../types/api';
import { formatFullAddress } from './address';
import { ERROR_CORRECTION_LEVEL, getQrCodeText, SCAN_INSTRUCTION } from './qrCode';

const LONG_TEXT_LENGTH = 40;

// Print renderers differ in scale and drop backgrounds, so sizes follow the page width and no background is used.
const SHEET_STYLE = `
  @page { size: A4; margin: 0; }
  body { margin: 0; color: ${colors.text}; font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  main {
    box-sizing: border-box; width: 88vw; height: 128vw; margin: 6vw auto 0; padding: 4vw 4vw 6vw;
    display: flex; flex-direction: column; align-items: center; justify-content: space-between;
    border: 0.6vw solid ${colors.primaryDark}; border-radius: 4vw; text-align: center; overflow-wrap: anywhere;
  }
  h1, p { margin: 0; }
  h1 { font-size: 6.4vw; line-height: 1.15; }
  h1.long { font-size: 3.6vw; }
  .brand { display: flex; align-items: center; color: ${colors.primaryDark}; font-size: 3.6vw; font-weight: 700; }
  .brand svg { width: 9vw; height: 9vw; margin-left: -2.4vw; }
  .address { margin-top: 1.5vw; color: ${colors.textSecondary}; font-size: 3vw; }
  .address.long { font-size: 2.2vw; }
  .code { width: 66vw; height: 66vw; flex: none; }
  .instruction { color: ${colors.primaryDark}; font-size: 2.9vw; font-weight: 600; }
`;

const LOGO_SVG = `<svg viewBox="${logoShapes.viewBox}">
  <path d="${logoShapes.doorsPath}" fill="${colors.primaryDark}"/>
  <path d="${logoShapes.handlesPath}" fill="${colors.accent}"/>
</svg>`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function getLengthClass(text: string, maxLength: number): string {
  return text.length > maxLength ? 'long' : '';
}

/** Returns the HTML of the A4 sheet that hangs above the building's nameplate. */
export async function buildQrSheetHtml(building: BuildingSummary): Promise<string> {
  const address = formatFullAddress(building);
  const codeSvg = await renderQrCode(getQrCodeText(building), {
    type: 'svg',
    errorCorrectionLevel: ERROR_CORRECTION_LEVEL,
  });
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(building.name)}</title>
  <style>${SHEET_STYLE}</style>
</head>
<body>
  <main>
    <p class="brand">${LOGO_SVG}Portone</p>
    <header>
      <h1 class="${getLengthClass(building.name, LONG_TEXT_LENGTH)}">${escapeHtml(building.name)}</h1>
      <p class="address ${getLengthClass(address, 2 * LONG_TEXT_LENGTH)}">${escapeHtml(address)}</p>
    </header>
    <div class="code">${codeSvg}</div>
    <p class="instruction">${SCAN_INSTRUCTION}</p>
  </main>
</body>
</html>`;
}
