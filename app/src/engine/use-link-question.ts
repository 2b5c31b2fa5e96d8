import { linkTapped } from '@folio/contract/engine/viewer';
import { isSafeLink } from '@folio/contract/links';
import { useFolio } from '../shell/folio-context';
import type { EnginePage } from './engine-page';
import { useEngineEvent } from './use-engine-event';

/** Shows the address of a link that was tapped in a document, and opens it only if the user agrees. */
export function useLinkQuestion(page: EnginePage): void {
  const { services, attempt, t } = useFolio();
  useEngineEvent(page, linkTapped, ({ url }) =>
    attempt(async () => {
      const isSafe = isSafeLink(url);
      const choice = await services.dialogs.ask<string>({
        title: t(isSafe ? 'viewer.linkTitle' : 'viewer.unsafeLinkTitle'),
        message: url,
        choices: [
          { value: 'cancel', label: t('cancel'), style: 'cancel' },
          { value: 'copy', label: t('viewer.copyLink') },
          ...(isSafe ? [{ value: 'open', label: t('open') }] : []),
        ],
      });
      if (choice === 'copy') await services.clipboard.write(url);
      if (choice === 'open') await services.outbox.openLink(url);
    }),
  );
}
