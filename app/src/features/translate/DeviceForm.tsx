import type { LanguagePair } from '@folio/contract/text/languages';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Document } from '../../documents/document';
import { describeError, mayPassOnRetry } from '../../i18n/describe-error';
import { formatSize } from '../../i18n/format';
import { useLocale } from '../../i18n/use-locale';
import { runJob } from '../../jobs/run-job';
import { useFolio } from '../../shell/folio-context';
import { Button, TextButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { FormScreen } from '../../ui/Screen';
import { withAnswers, withPacks } from './methods';
import { missingBytesOf, Packs } from './packs';
import { useTranslate } from './use-translate';

export interface FormProps {
  document: Document;
  /** Nothing until two different ones are known. */
  languages: LanguagePair | undefined;
  sideBySide: boolean;
  /** The fields that both modes have. */
  children: ReactNode;
}

/** The Translate screen while the phone is to translate. Its button first downloads a pack that is missing. */
export function DeviceForm({ document, languages, sideBySide, children }: FormProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const folio = useFolio();
  const translate = useTranslate(document, 'device');
  const store = new Packs(folio);
  const {
    data: packs = [],
    error,
    refetch,
  } = useQuery({
    queryKey: ['packs', languages],
    queryFn: languages ? () => store.between(languages) : skipToken,
  });
  const spare = error ? folio.services.spareTranslator : undefined;
  const isMissing = missingBytesOf(packs) > 0;

  const download = (): Promise<unknown> =>
    runJob(folio, {
      kind: 'download',
      title: t('translate.packs.downloading'),
      inputs: [],
      describeStep: ({ done, total }) =>
        t('translate.packs.progress', { done: formatSize(done, locale), total: formatSize(total, locale) }),
      work: (tools) => store.install(packs, tools).then(() => []),
    });

  const start = useMutation({
    mutationFn: (pair: LanguagePair) => {
      const method = spare ? withAnswers((texts) => spare.translate(texts, pair)) : withPacks(store, packs);
      return isMissing ? download() : translate({ languages: pair, sideBySide }, method);
    },
    onError: folio.showError,
    onSettled: () => refetch(),
  });

  const size = formatSize(missingBytesOf(packs), locale);
  const button = (
    <Button
      icon={isMissing ? Download : undefined}
      label={isMissing ? t('translate.packs.download', { size }) : t('translate.title')}
      disabled={packs.length === 0 && !spare}
      isBusy={start.isPending}
      onPress={() => languages && start.mutate(languages)}
    />
  );
  return (
    <FormScreen title={t('translate.title')} action={button}>
      {children}
      {isMissing && <Notice message={t('translate.packs.missing')} />}
      {packs.length > 1 && <Notice message={t('translate.packs.throughEnglish')} />}
      {spare && <Notice kind="warning" message={spare.notice} />}
      {error && !spare && (
        <Notice kind="warning" message={describeError(t, error).message}>
          {mayPassOnRetry(error) ? (
            <TextButton label={t('tryAgain')} onPress={() => void refetch()} />
          ) : undefined}
        </Notice>
      )}
    </FormScreen>
  );
}
