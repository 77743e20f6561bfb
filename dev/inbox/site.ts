import express from 'express';
import * as z from 'zod';
import { BEHAVIOURS, NO_FAULTS } from '../menu/faults';
import type { Mailbox } from './mailbox';
import { inboxPage } from './page';

const behaviourSchema = z.object({
  behaviour: z.enum([...BEHAVIOURS, 'refusing']),
  slowMs: z.int().nonnegative().default(NO_FAULTS.slowMs),
});

export const createInboxSite = (mailbox: Mailbox) =>
  express()
    .get('/', (_request, response) => response.send(inboxPage(mailbox.newestFirst())))
    .get('/messages', ({ query: { to } }, response) =>
      response.json(
        mailbox
          .newestFirst()
          .filter((message) => typeof to !== 'string' || message.to.includes(to.toLowerCase())),
      ),
    )
    .get('/messages/:id/body', ({ params }, response) => {
      const mail = mailbox.get(params.id);
      if (!mail) return response.sendStatus(404);
      return response
        .set('Content-Security-Policy', 'sandbox allow-popups allow-popups-to-escape-sandbox')
        .send(`${mail.html || (mail.textAsHtml ?? '')}<base target="_blank">`);
    })
    .get('/messages/:id/attachments/:index', ({ params }, response) => {
      const file = mailbox.get(params.id)?.attachments[Number(params.index)];
      return file ? response.type(file.contentType).send(file.content) : response.sendStatus(404);
    })
    .put('/behaviours/:recipient', express.json(), ({ params, body }, response) => {
      const { data, error } = behaviourSchema.safeParse(body);
      if (error) return response.status(400).type('text').send(z.prettifyError(error));
      mailbox.behaviours.set(params.recipient.toLowerCase(), data);
      return response.sendStatus(204);
    });
