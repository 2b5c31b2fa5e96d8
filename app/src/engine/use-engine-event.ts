import type { EngineEvent } from '@folio/contract/engine/define';
import { useEffect, useEffectEvent } from 'react';
import type { EnginePage } from './engine-page';

export function useEngineEvent<Payload>(
  page: EnginePage,
  event: EngineEvent<Payload>,
  listener: (payload: Payload) => void,
): void {
  const hear = useEffectEvent(listener);
  useEffect(() => page.on(event, (payload) => hear(payload)), [page, event]);
}
