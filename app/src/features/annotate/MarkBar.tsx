import type { Focus } from '@folio/contract/engine/annotate';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../ui/Button';
import { Bar, ColorChoice, Group, TypingField } from './Bar';
import { INKS, MARKERS } from './kit';
import type { Annotate } from './use-annotate';

const SIZE_STEP = 1.15;

type MarkBarProps = Extract<Focus, { kind: 'mark' }> & Pick<Annotate, 'send'>;

/** What can be done with the selected mark. */
export function MarkBar({ id, text, color, isHighlight, send }: MarkBarProps): ReactNode {
  const { t } = useTranslation();
  const done = <IconButton icon={Check} label={t('done')} onPress={() => send('deselect', {})} />;
  return (
    <>
      {text !== undefined && (
        <TypingField
          label={t('annotate.tools.text')}
          defaultValue={text}
          autoFocus={text === ''}
          multiline
          trailing={done}
          onChangeText={(typed) => send('setText', { id, text: typed })}
        />
      )}
      <Bar>
        {color !== undefined && (
          <ColorChoice
            colors={isHighlight ? MARKERS : INKS}
            value={color}
            onChange={(chosen) => send('recolor', { color: chosen })}
          />
        )}
        <Group>
          <IconButton
            icon={Minus}
            label={t('annotate.smaller')}
            onPress={() => send('resize', { factor: 1 / SIZE_STEP })}
          />
          <IconButton
            icon={Plus}
            label={t('annotate.larger')}
            onPress={() => send('resize', { factor: SIZE_STEP })}
          />
          <IconButton icon={Trash} label={t('delete')} isDestructive onPress={() => send('remove', {})} />
          {text === undefined && done}
        </Group>
      </Bar>
    </>
  );
}
