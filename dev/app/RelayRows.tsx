import { useEntitlement } from '@folio/app/src/billing/use-entitlement';
import { useFolio } from '@folio/app/src/shell/folio-context';
import { Row, SwitchRow } from '@folio/app/src/ui/Row';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { fakeBilling } from '../stand-ins/fake-billing';
import { airplaneMode } from './dev-network';

/** The dev menu's rows for tiers and the connection. */
export function RelayRows({ onDone }: { onDone: () => void }): ReactNode {
  const { relay, subscription, attempt } = useFolio();
  const { invoice } = useEntitlement();
  const { isOn } = useStore(airplaneMode);
  const billing = fakeBilling(relay);
  const changes = {
    'Grant Basic': () => billing.grant('basic'),
    'Grant Plus': () => billing.grant('plus'),
    'Grant Premium': () => billing.grant('premium'),
    'Grant a Plus trial': () => billing.grant('plus', { trial: true }),
    'Expire the tier': billing.expire,
    ...(invoice && { 'Pay the open invoice': billing.payOpenInvoice }),
  };

  async function apply(change: () => Promise<void>): Promise<void> {
    await change();
    await subscription.refresh();
    onDone();
  }

  return (
    <>
      <SwitchRow label="Go offline" isOn={isOn} onChange={(next) => airplaneMode.setState({ isOn: next })} />
      {Object.entries(changes).map(([label, change]) => (
        <Row key={label} label={label} onPress={() => attempt(() => apply(change))} />
      ))}
    </>
  );
}
