import type { Folio } from '../../shell/folio';
import type { Navigation } from '../../shell/routes';
import { scanOf } from './use-scan';

/** Opens the camera. Pages from an unfinished scan stay unless the user discards them. */
export async function startScan({
  folio,
  navigation,
}: {
  folio: Folio;
  navigation: Navigation;
}): Promise<void> {
  const { t } = folio;
  const scan = scanOf(folio);
  await scan.load();
  if (scan.pages.length > 0) {
    const choice = await folio.services.dialogs.ask({
      title: t('scanner.resumeTitle'),
      message: t('scanner.resumeMessage', { count: scan.pages.length }),
      choices: [
        { value: 'discard', label: t('editing.discard'), style: 'destructive' },
        { value: 'resume', label: t('editing.restoreDraft') },
      ],
    });
    if (choice === undefined) return;
    if (choice === 'discard') await scan.end();
  }
  navigation.navigate('Scanner');
}
