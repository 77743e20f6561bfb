import { createAccount } from '../accounts/createAccount';
import { benchStack } from '../bench/support/stack';
import { inProject } from '../launcher/paths';
import { runScript } from '../launcher/script';
import { captureDrafting, captureRecords } from './screens';
import { writeStrip } from './strip';
import { captureTemplates } from './templates';

runScript(async () => {
  await benchStack();
  const painter = await createAccount({ profile: 'established' });
  await writeStrip(inProject('docs/images/templates.webp'), await captureTemplates(painter), 8);
  const screens = [...(await captureDrafting()), ...(await captureRecords(painter))];
  await writeStrip(inProject('docs/images/screens.webp'), screens, 40);
});
