import { useFolio } from '@folio/app/src/shell/folio-context';
import { Row } from '@folio/app/src/ui/Row';
import { Sheet } from '@folio/app/src/ui/Sheet';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { addSamples } from '../samples/add-samples';
import { SelfTest } from '../self-test/SelfTest';
import { DenyCameraRow } from './dev-camera';
import { RelayRows } from './RelayRows';

/** A tab on the left edge, which opens what only developers need. */
export function DevMenu(): ReactNode {
  const folio = useFolio();
  const [open, setOpen] = useState<'menu' | 'selfTest'>();
  const close = (): void => setOpen(undefined);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        hitSlop={12}
        onPress={() => setOpen('menu')}
        style={styles.tab}
      />
      {open === 'selfTest' && (
        <Sheet title="Self-test" onClose={close}>
          <SelfTest />
        </Sheet>
      )}
      {open === 'menu' && (
        <Sheet title="Dev menu" onClose={close}>
          <View style={styles.rows}>
            <Row
              label="Add sample documents"
              onPress={() => folio.attempt(() => addSamples(folio).then(close))}
            />
            <DenyCameraRow />
            <Row label="Run the self-test" onPress={() => setOpen('selfTest')} />
            <RelayRows onDone={close} />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tab: {
    position: 'absolute',
    left: -4,
    top: '58%',
    width: 10,
    height: 48,
    borderRadius: 5,
    backgroundColor: '#F59E0BAA',
  },
  rows: { marginHorizontal: -16 },
});
