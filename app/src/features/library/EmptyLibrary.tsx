import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/Button';
import type { Command } from '../../ui/command';
import { Empty } from '../../ui/States';

export function EmptyLibrary({ commands }: { commands: Command[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Empty icon={Files} title={t('library.emptyTitle')} message={t('library.emptyMessage')}>
      {commands.map((command, index) => (
        <Button key={command.label} {...command} kind={index === 0 ? 'primary' : 'secondary'} />
      ))}
    </Empty>
  );
}
