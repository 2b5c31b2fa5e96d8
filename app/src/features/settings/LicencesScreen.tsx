import { LICENCES_ASSET, licencesSchema, type Licence } from '@folio/contract/licences';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import type { EngineAssets } from '../../services/web-view';
import { useFolio } from '../../shell/folio-context';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Busy, Failed } from '../../ui/States';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

/** Hermes has this, though React Native's types leave it out. */
declare function atob(base64: string): string;

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation();
  const { engineAssets } = useFolio().services;
  const licences = useQuery({ queryKey: ['licences'], queryFn: () => readLicences(engineAssets) });
  const [open, setOpen] = useState<Licence>();

  return (
    <Screen title={t('settings.licences.title')} ground="surface" isNarrow>
      {licences.isPending && <Busy label={t('opening')} />}
      {licences.isError && <Failed error={licences.error} onRetry={() => void licences.refetch()} />}
      {licences.isSuccess && (
        <FlashList
          data={licences.data}
          keyExtractor={({ name }) => name}
          ListHeaderComponent={
            <Text variant="detail" color="mutedText" style={styles.intro}>
              {t('settings.licences.intro')}
            </Text>
          }
          renderItem={({ item }) => (
            <Row label={item.name} detail={item.spdxId} leadsOn onPress={() => setOpen(item)} />
          )}
        />
      )}
      {open && (
        <Sheet title={open.name} onClose={() => setOpen(undefined)}>
          <Text variant="detail" selectable>
            {open.text}
          </Text>
        </Sheet>
      )}
    </Screen>
  );
}

async function readLicences(assets: EngineAssets): Promise<Licence[]> {
  const base64 = await assets.readBase64(LICENCES_ASSET, 0, assets.sizeOf(LICENCES_ASSET) ?? 0);
  return v.parse(licencesSchema, JSON.parse(atob(base64)));
}

const styles = StyleSheet.create({
  intro: { padding: space.l },
});
