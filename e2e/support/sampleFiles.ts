import type { Browser, Locator, Page } from '@playwright/test';

export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const WALL_COLORS = ['#b9ab94', '#9aa7ad', '#c4b7ae', '#a3a68f'];

async function renderHtml(browser: Browser, html: string, capture: (page: Page) => Promise<Buffer>): Promise<Buffer> {
  const page = await browser.newPage({ viewport: { width: 800, height: 600 }, deviceScaleFactor: 1, isMobile: false });
  await page.setContent(html);
  const buffer = await capture(page);
  await page.close();
  return buffer;
}

/** Draws an 800 x 600 JPEG of a leaking pipe. Each `index` gives a different picture. */
export async function createPhoto(browser: Browser, index = 0): Promise<SampleFile> {
  const html = `<body style="margin:0;overflow:hidden;background:${WALL_COLORS[index % WALL_COLORS.length]}">
    <svg viewBox="0 0 800 600">
      <linearGradient id="metal" x2="0" y2="1">
        <stop stop-color="#7a4a2b"/><stop offset=".35" stop-color="#e2a878"/><stop offset="1" stop-color="#5c351d"/>
      </linearGradient>
      <filter id="blur"><feGaussianBlur stdDeviation="28"/></filter>
      <ellipse cx="410" cy="470" rx="190" ry="210" fill="#3d4448" opacity=".45" filter="url(#blur)"/>
      <g transform="rotate(${((index * 23) % 50) - 12} 400 260)" fill="url(#metal)">
        <rect x="-200" y="215" width="1200" height="90"/>
        <rect x="320" y="195" width="160" height="130" rx="12"/>
      </g>
      <path d="M400 360q-26 44 0 54q26-10 0-54M416 460q-20 34 0 42q20-8 0-42" fill="#d6eefb"/>
    </svg>`;
  const buffer = await renderHtml(browser, html, (page) => page.screenshot({ type: 'jpeg' }));
  return { name: `photo-${index + 1}.jpg`, mimeType: 'image/jpeg', buffer };
}

/** Renders an A4 risk assessment with `pageCount` pages. */
export async function createPdf(browser: Browser, name = 'DUVRI.pdf', pageCount = 2): Promise<SampleFile> {
  const pageHtml = `<section style="break-after:page;padding:56px;font:18px/1.6 sans-serif">
    <h1>Documento unico di valutazione dei rischi da interferenze</h1>
    <h2>Rischi presenti nelle parti comuni</h2>
    <p>Nel locale caldaia e nelle cantine il pavimento può essere bagnato e l'illuminazione è ridotta.</p>
    <h2>Misure di prevenzione</h2>
    <ul><li>Delimitare l'area di lavoro.</li><li>Lasciare libere le vie di fuga.</li>
    <li>Avvisare l'amministratore prima di chiudere acqua, gas o corrente.</li></ul>
  </section>`;
  const buffer = await renderHtml(browser, pageHtml.repeat(pageCount), (page) => page.pdf({ format: 'A4' }));
  return { name, mimeType: 'application/pdf', buffer };
}

/** Clicks `control`, which opens the camera, gallery or document picker, and picks `files` there. */
export async function chooseFiles(control: Locator, files: SampleFile[]): Promise<void> {
  const [fileChooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await fileChooser.setFiles(files);
}
