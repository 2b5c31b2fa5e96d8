import { WORD_LABELS } from '@folio/contract/engine/word-labels';
import Image from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Separator from 'lucide-react-native/icons/separator-horizontal';
import Superscript from 'lucide-react-native/icons/superscript';
import Table from 'lucide-react-native/icons/table';
import Workflow from 'lucide-react-native/icons/workflow';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { Button } from '../../ui/Button';
import type { Command } from '../../ui/command';
import { CommandSheet } from '../../ui/CommandSheet';
import { PromptSheet } from '../../ui/PromptSheet';
import { Sheet, SheetRows } from '../../ui/Sheet';
import { StepperRow } from '../../ui/StepperRow';
import { tableCommands } from './commands';
import { linkAddress } from './link-address';
import { styleLabel } from './style-label';
import type { WordTools } from './use-word-editor';

export type SheetName = 'insert' | 'newTable' | 'table' | 'link' | 'font' | 'style';

interface SheetProps {
  tools: WordTools;
  /** Shows another sheet, or none. */
  onShow: (name: SheetName | undefined) => void;
}

const SIDE_TEXT_ICONS = {
  header: PanelTop,
  footer: PanelBottom,
  footnote: Superscript,
  endnote: Superscript,
};
const TABLE_SIZES = Array.from({ length: 20 }, (_, index) => index + 1);

export function EditorSheet({ name, ...props }: SheetProps & { name: SheetName }): ReactNode {
  const { t } = useTranslation();
  const { selection, choices, run } = props.tools;
  const close = (): void => props.onShow(undefined);
  switch (name) {
    case 'insert':
      return <InsertSheet {...props} />;
    case 'newTable':
      return <NewTableSheet {...props} />;
    case 'link':
      return <LinkSheet {...props} />;
    case 'table':
      return (
        <CommandSheet
          title={t('wordEditor.rowsAndColumns')}
          commands={tableCommands(t, props.tools)}
          onClose={close}
        />
      );
    case 'font': {
      const fonts = choices.fonts.map((font) => ({
        label: font,
        isOn: font === selection.font,
        onPress: () => run({ type: 'font', name: font }),
      }));
      return <CommandSheet title={t('formatting.font')} commands={fonts} onClose={close} />;
    }
    case 'style': {
      const styles = choices.styles.map((style) => ({
        label: styleLabel(t, style.name),
        isOn: style.id === selection.styleId,
        onPress: () => run({ type: 'style', id: style.id }),
      }));
      return <CommandSheet title={t('wordEditor.style')} commands={styles} onClose={close} />;
    }
  }
}

function InsertSheet({
  tools: { selection, choices, run, pickPicture, makeDiagram },
  onShow,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const labels = WORD_LABELS[useLocale().language];
  const commands: Command[] = [
    { icon: Image, label: labels.picture, onPress: pickPicture },
    { icon: Workflow, label: t('diagram.title'), detail: t('diagram.detail'), onPress: makeDiagram },
    { icon: Table, label: t('wordEditor.table'), onPress: () => onShow('newTable') },
    { icon: Link, label: t('wordEditor.link'), onPress: () => onShow('link') },
    {
      icon: Separator,
      label: labels.pageBreak,
      disabled: !selection.canBreakPage,
      onPress: () => run({ type: 'pageBreak' }),
    },
    ...choices.sideTexts.map((text) => ({
      icon: SIDE_TEXT_ICONS[text],
      label: t('wordEditor.goTo', { place: labels[text] }),
      onPress: () => run({ type: 'goTo', text }),
    })),
  ];
  return (
    <CommandSheet title={t('wordEditor.insert')} commands={commands} onClose={() => onShow(undefined)} />
  );
}

function NewTableSheet({ tools, onShow }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const [size, setSize] = useState({ rows: 3, columns: 3 });
  function insert(): void {
    onShow(undefined);
    tools.run({ type: 'insertTable', ...size });
    tools.setTyping(true);
  }
  return (
    <Sheet title={t('wordEditor.table')} onClose={() => onShow(undefined)}>
      <SheetRows>
        {(['rows', 'columns'] as const).map((which) => (
          <StepperRow
            key={which}
            label={t(`wordEditor.${which}`)}
            steps={TABLE_SIZES}
            value={size[which]}
            valueText={String(size[which])}
            onChange={(count) => setSize({ ...size, [which]: count })}
          />
        ))}
      </SheetRows>
      <Button label={t('wordEditor.insertTable')} onPress={insert} />
    </Sheet>
  );
}

function LinkSheet({ tools, onShow }: SheetProps): ReactNode {
  const { t } = useTranslation();
  function submit(typed: string): string | undefined {
    const url = linkAddress(typed);
    if (!url) return t('wordEditor.badLink');
    onShow(undefined);
    tools.run({ type: 'link', url });
    tools.setTyping(true);
    return undefined;
  }
  return (
    <PromptSheet
      title={t('wordEditor.link')}
      field={{
        label: t('wordEditor.linkAddress'),
        inputMode: 'url',
        autoCapitalize: 'none',
        autoCorrect: false,
      }}
      initialText={tools.selection.link}
      submitLabel={t('done')}
      onSubmit={submit}
      onClose={() => onShow(undefined)}
    />
  );
}
