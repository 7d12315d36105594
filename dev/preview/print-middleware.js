const { text: readText } = require('node:stream/consumers');

const { findChromium } = require('./find-chromium');

const POINTS_PER_INCH = 72;

async function printHtml(html, widthPoints, heightPoints) {
  const { chromium } = require('@playwright/test');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({
      width: `${widthPoints / POINTS_PER_INCH}in`,
      height: `${heightPoints / POINTS_PER_INCH}in`,
    });
  } finally {
    await browser.close();
  }
}

/** Stands in for expo-print: answers `POST /print-pdf` with the PDF that Chromium makes of the request's HTML. */
function addPrintMiddleware(nextMiddleware) {
  return async (request, response, next) => {
    if (request.method !== 'POST' || request.url !== '/print-pdf') {
      return nextMiddleware(request, response, next);
    }
    try {
      const { html, width, height } = JSON.parse(await readText(request));
      const pdf = await printHtml(html, width, height);
      response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
    } catch (error) {
      console.error('PDF export in the preview needs chromium on PATH, or CHROMIUM_PATH.', error);
      response.writeHead(500).end();
    }
  };
}

module.exports = { addPrintMiddleware };
