import { boxAround, strokesOf } from '@folio/contract/ink';
import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFolio } from '../../shell/folio-context';
import { Button, IconButton } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Tappable } from '../../ui/Tappable';
import { radius, space, useTheme } from '../../ui/theme';
import { SIGNATURE_PEN, SignaturePad } from './SignaturePad';
import { addSignature, deleteSignature, readSignatures, type Signature } from './signatures';

interface SignatureSheetProps {
  onPick: (svgPath: string) => void;
  onClose: () => void;
}

/** The stored signatures, or the pad for a new one. */
export function SignatureSheet({ onPick, onClose }: SignatureSheetProps): ReactNode {
  const { t } = useTranslation();
  const { storage, confirm, attempt } = useFolio();
  const [wantsNew, setWantsNew] = useState(false);
  const {
    data: signatures = [],
    isPending,
    refetch,
  } = useQuery({ queryKey: ['signatures'], queryFn: () => readSignatures(storage) });

  async function saveAndPick(svgPath: string): Promise<void> {
    await addSignature(storage, svgPath);
    onPick(svgPath);
  }

  async function remove(signature: Signature): Promise<void> {
    const isSure = await confirm({
      title: t('annotate.signatures.deleteQuestion'),
      message: t('annotate.signatures.deleteConsequence'),
      action: t('delete'),
      isDestructive: true,
    });
    if (!isSure) return;
    await deleteSignature(storage, signature);
    await refetch();
  }

  if (isPending) return null;
  if (wantsNew || signatures.length === 0) {
    return (
      <Sheet title={t('annotate.signatures.pad')} onClose={onClose} holdsInput>
        <SignaturePad onSave={(svgPath) => attempt(() => saveAndPick(svgPath))} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('annotate.signatures.title')} onClose={onClose}>
      {signatures.map((signature, index) => (
        <View key={signature.id} style={styles.row}>
          <SignatureCard
            {...signature}
            label={t('annotate.signatures.place', { number: index + 1 })}
            onPress={() => onPick(signature.svgPath)}
          />
          <IconButton
            icon={Trash}
            label={t('annotate.signatures.delete', { number: index + 1 })}
            isDestructive
            onPress={() => attempt(() => remove(signature))}
          />
        </View>
      ))}
      <Button
        kind="secondary"
        icon={Plus}
        label={t('annotate.signatures.new')}
        onPress={() => setWantsNew(true)}
      />
    </Sheet>
  );
}

function SignatureCard({
  svgPath,
  label,
  onPress,
}: {
  svgPath: string;
  label: string;
  onPress: () => void;
}): ReactNode {
  const { colors } = useTheme();
  const { x, y, width, height } = boxAround(strokesOf(svgPath), SIGNATURE_PEN.strokeWidth);
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.card, { borderColor: colors.line }]}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`} pointerEvents="none">
        <Path d={svgPath} {...SIGNATURE_PEN} />
      </Svg>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  card: {
    flex: 1,
    height: 84,
    padding: space.s,
    backgroundColor: 'white',
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
