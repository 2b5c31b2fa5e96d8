import type { Translate } from '../i18n/i18n';
import type { Dialog, Dialogs } from '../services/dialogs';

type Notice = Omit<Dialog<unknown>, 'choices'>;

interface Confirmation extends Notice {
  /** The label of the button that agrees. */
  action: string;
  isDestructive?: boolean;
  /** The label of the other button, where "Cancel" would mislead. */
  refusal?: string;
}

export interface PlainDialogs {
  /** Shows a notice with OK, and waits until it is closed. */
  inform: (notice: Notice) => Promise<void>;
  /** Whether the user agrees. Dismissing the dialog is a no. */
  confirm: (question: Confirmation) => Promise<boolean>;
}

export function plainDialogs(dialogs: Dialogs, t: Translate): PlainDialogs {
  return {
    async inform(notice) {
      await dialogs.ask({ ...notice, choices: [{ value: 'ok', label: t('ok') }] });
    },
    async confirm({ action, isDestructive, refusal = t('cancel'), ...notice }) {
      const agrees = await dialogs.ask({
        ...notice,
        choices: [
          { value: false, label: refusal, style: 'cancel' },
          { value: true, label: action, style: isDestructive ? 'destructive' : undefined },
        ],
      });
      return agrees ?? false;
    },
  };
}
