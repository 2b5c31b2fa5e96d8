import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFolio } from '../shell/folio-context';
import { useAppNavigation } from '../shell/routes';
import { Button } from '../ui/Button';
import { ButtonPair } from '../ui/ButtonPair';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { WhereTextGoes } from './WhereTextGoes';

/** Shows what has stopped an AI job: the consent sheet, the offline message or the Subscription screen. */
export function AiGate(): ReactNode {
  const folio = useFolio();
  const navigation = useAppNavigation();
  const obstacle = useStore(folio.ai.gate, (state) => state.obstacle);

  useEffect(() => {
    if (!obstacle || obstacle.kind === 'needsConsent') return;
    const { ai, inform, t } = folio;
    ai.gate.setState({ obstacle: undefined });
    if (obstacle.kind === 'offline') {
      void inform({ title: t('aiGate.offline') });
    } else {
      navigation.navigate('Subscription', { meter: obstacle.meter, cost: obstacle.cost });
    }
  }, [obstacle, folio, navigation]);

  return obstacle?.kind === 'needsConsent' && <ConsentSheet onAnswer={obstacle.answer} />;
}

function ConsentSheet({ onAnswer }: { onAnswer: (agrees: boolean) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('aiGate.title')} onClose={() => onAnswer(false)}>
      <WhereTextGoes />
      <Text variant="detail" color="mutedText">
        {t('aiGate.note')}
      </Text>
      {/* They scroll with the text, so that nobody can agree without having passed all of it. */}
      <ButtonPair>
        <Button kind="secondary" label={t('aiGate.notNow')} onPress={() => onAnswer(false)} />
        <Button label={t('aiGate.agree')} onPress={() => onAnswer(true)} />
      </ButtonPair>
    </Sheet>
  );
}
