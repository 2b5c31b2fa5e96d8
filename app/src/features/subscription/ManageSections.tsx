import type { Entitlement } from '@folio/contract/relay/billing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../i18n/describe-error';
import { useFolio } from '../../shell/folio-context';
import { PromptSheet } from '../../ui/PromptSheet';
import { Row, Section } from '../../ui/Row';
import { CopyRow } from './CopyRow';

/** The recovery code, Restore and Cancel. */
export function ManageSections({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const { subscription, confirm, attempt } = useFolio();
  const [isRestoring, setIsRestoring] = useState(false);
  const { recoveryCode, cancelled, tier, invoice } = entitlement;
  const canCancel = !cancelled && (tier !== 'free' || invoice !== null);

  async function cancel(): Promise<void> {
    const isSure = await confirm({
      title: t('subscription.cancel.title'),
      message: t('subscription.cancel.message'),
      action: t('subscription.cancel.action'),
      isDestructive: true,
      refusal: t('subscription.cancel.keep'),
    });
    if (isSure) await subscription.cancel();
  }

  return (
    <>
      {recoveryCode !== null && (
        <Section footer={t('subscription.recovery.hint')}>
          <CopyRow name={t('subscription.recovery.code')} text={recoveryCode} />
        </Section>
      )}
      <Section>
        <Row label={t('subscription.recovery.restore')} leadsOn onPress={() => setIsRestoring(true)} />
        {canCancel && (
          <Row label={t('subscription.cancel.action')} isDestructive onPress={() => attempt(cancel)} />
        )}
      </Section>
      {isRestoring && <RestoreSheet onClose={() => setIsRestoring(false)} />}
    </>
  );
}

function RestoreSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { subscription } = useFolio();

  async function restore(typed: string): Promise<string | undefined> {
    try {
      const { recoveryCode } = await subscription.restore(typed.trim() || undefined);
      if (recoveryCode === null) return t('subscription.recovery.nothing');
      onClose();
      return undefined;
    } catch (error) {
      return describeError(t, error).message;
    }
  }

  return (
    <PromptSheet
      title={t('subscription.recovery.restore')}
      field={{
        label: t('subscription.recovery.code'),
        hint: t('subscription.recovery.fieldHint'),
        autoCapitalize: 'characters',
        autoCorrect: false,
      }}
      submitLabel={t('subscription.recovery.restore')}
      onSubmit={restore}
      onClose={onClose}
    />
  );
}
