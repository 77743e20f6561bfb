import { issueQuoteLink } from '../../core/api/documents';
import { button, field, radio, shown } from '../support/locators';
import type { Guide } from './guide';

const PICTURE = 'dev/samples/receipt.jpg';
const QUOTE = /^Q-\d{4}-\d{4}$/;
const INVOICE = /^F-\d{4}-\d{4}$/;
const DOCUMENT = /^\S+ [QF]-\d{4}-\d{4}$/;
/** What the client reads follows the quote's language, not the app's. */
const AS_THE_QUOTE = { lng: 'fr' };

async function choosePicture({ page, press }: Guide, source: string) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(source)]);
  await chooser.setFiles(PICTURE);
}

/** Starts signed out, with no plan. */
export async function firstLaunch({ page, t, press, stopAt, visit, row, openTab }: Guide) {
  await stopAt('sign-in', button(page, t('account.signIn.google')));
  await press(t('account.signIn.google'));
  await press(/^Test account/);
  await stopAt(t('account.paywall.welcome.title'));
  await visit(row(t('account.deletion.title')), t('account.deletion.title'));
  await press(t('account.purchase.subscribe', { plan: t('common.plan.pro') }));
  await stopAt(t('business.onboarding.title'));
  await press(t('common.skip'));
  await stopAt(t('home.title'));
  await openTab('Quotes');
  await stopAt(t('quotes.empty.title'));
}

async function drafting(guide: Guide) {
  const { page, t, press, stopAt, visit, row } = guide;
  await field(page, t('home.description')).fill('tile the kitchen floor');
  await choosePicture(guide, t('home.photos.choose'));
  await stopAt('a described job', button(page, t('home.photos.remove', { number: 1 })));
  await press(t('home.generate'));
  await stopAt(t('home.questions.title'));
  await press(t('common.close'));
  await stopAt(t('editor.title'));
  await visit(t('common.moreActions'), t('common.moreActions'));
  await visit(row(t('editor.client.choose')), t('editor.client.choose'), async () => {
    await press(t('editor.client.new'));
    await stopAt(t('editor.client.new'));
    await press(t('common.close'));
  });
  await visit(row(t('editor.badge.estimate')), t('editor.line.edit'));
  await visit(t('home.addWork.open'), t('home.addWork.title'));
  await visit(row(t('editor.terms.title')), t('editor.terms.title'));
  const photo = t('home.photos.photo', { number: 1 });
  await visit(row(photo), photo);
  await press(t('editor.lines.arrange'));
  await stopAt('reordering', button(page, t('common.done')));
}

async function quotes({ app, page, t, stopAt, visit, row, openTab }: Guide) {
  await openTab('Quotes');
  await stopAt('quotes', row('Studio entre deux locataires'));
  await visit(row('Studio entre deux locataires'), QUOTE, async () => {
    await visit(t('documents.progress.history'), t('documents.progress.history'));
    await visit(t('documents.actions.preview'), t('documents.preview.title'), () =>
      visit(t('common.share'), DOCUMENT),
    );
    await visit(t('documents.actions.sendAgain'), t('documents.send.first'));
    await visit(t('documents.actions.sign'), t('documents.sign.title', AS_THE_QUOTE), () =>
      visit(t('documents.sign.read', AS_THE_QUOTE), DOCUMENT),
    );
  });
  await visit(row('Cuisine, murs et plafond'), QUOTE, async () => {
    await visit(t('invoices.deposit.ask'), t('invoices.kinds.deposit'));
    await visit(t('invoices.convert'), t('invoices.kinds.final'));
  });

  for (const { id: quoteId } of await app.account.list('quotes', { status: 'viewed' })) {
    await page.goto((await app.call(issueQuoteLink, { quoteId })).link);
    await stopAt('the public page', page.getByRole('main'));
  }
}

async function invoicesAndClients({ page, t, press, stopAt, visit, row, openTab }: Guide) {
  await openTab('Quotes');
  await press(radio(page, t('quotes.lists.invoices')));
  await stopAt('invoices', row(/F-\d{4}/));
  await visit(row(t('invoices.states.overdue')), INVOICE, async () => {
    await visit(t('invoices.payment.record'), t('invoices.payment.record'));
    await visit(t('documents.actions.preview'), t('documents.preview.title'));
    await visit(t('invoices.remind'), t('invoices.remind'));
  });

  await openTab('Clients');
  await stopAt('clients', row(/^Claire Fontaine/));
  await visit(row(/^Claire Fontaine/), t('clients.one'), () => visit(t('clients.edit'), t('clients.edit')));
}

async function expenses(guide: Guide) {
  const { app, page, t, press, stopAt, visit, row, openTab } = guide;
  await openTab('Expenses');
  await stopAt('expenses', row('Station du Pont'));
  await visit(t('expenses.export.action'), t('expenses.export.title'));
  await app.setSwitches({ airplaneMode: true });
  await choosePicture(guide, t('expenses.capture.scan'));
  await stopAt('a receipt, offline', shown(page, t('expenses.reading.offline')));
  await visit(t('expenses.receipt.enlarge'), t('expenses.receipt.title'));
  await press(t('expenses.form.save'));
  await stopAt('a form with errors', shown(page, t('validation.required')));

  await field(page, t('expenses.form.merchant')).fill('Point.P');
  await field(page, t('common.totals.ttc')).fill('12');
  await press(t('common.today'));
  await press(t('expenses.form.save'));
  await visit(row(t('sync.notice.offline')), t('sync.title'));
}

async function more({ page, t, stopAt, visit, row, openTab }: Guide) {
  await openTab('More');
  await stopAt(t('common.tabs.More'));
  await visit(row(t('account.more.Activity.hint')), t('activity.title'), () =>
    visit(row(t('activity.figures.outstanding')), t('activity.figures.outstanding')),
  );
  await visit(row(t('account.more.FollowUps.hint')), t('documents.followUps.title'));
  await visit(row(t('account.more.Catalogue.hint')), t('catalogue.title'), async () => {
    await visit(t('catalogue.add'), t('catalogue.new'));
    await visit(row(t('catalogue.starter.more')), t('catalogue.starter.title'));
  });
  await visit(row(t('account.more.BusinessProfile.hint')), t('business.profile'));
  await visit(row(t('account.more.Branding.hint')), t('business.branding.title'), () =>
    visit(t('business.files.signature.replace'), t('business.files.signature.name')),
  );
  await visit(row(t('account.more.Numbering.hint')), t('business.numbering.title'));
  const plan = t('account.subscription.named', { plan: t('common.plan.pro') });
  await visit(row(plan), t('account.subscription.title'));
  await visit(row(t('account.signOut.action')), t('account.signOut.title'));
  await visit(button(page, t('account.deletion.title')), t('account.deletion.title'));
}

/** Each starts on the Home of the established business. With `firstLaunch`, they reach every route and sheet. */
export const LEGS = { drafting, quotes, 'invoices and clients': invoicesAndClients, expenses, more };
