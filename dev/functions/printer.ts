import { onRequest } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '../../core/api/endpoint';
import { createChromiumRenderer } from '../../functions/src/adapters/pdf/chromiumRenderer';

const renderer = createChromiumRenderer(process.env.CHROMIUM_PATH);

/** Stands in for the phone's own printing, which a browser lacks. */
export const devPrinter = onRequest({ region: FUNCTIONS_REGION, cors: true }, async (request, response) => {
  response.type('pdf').send(Buffer.from(await renderer.render(String(request.body))));
});
