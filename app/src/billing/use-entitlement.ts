import type { Entitlement } from '@folio/contract/relay/billing';
import { useStore } from 'zustand';
import { useFolio } from '../shell/folio-context';
import { entitlementAt } from './entitlement';

export function useEntitlement(): Entitlement {
  return entitlementAt(useStore(useFolio().subscription.cache), new Date());
}
