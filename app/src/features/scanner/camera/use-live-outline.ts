import { detectEngine, type Detection } from '@folio/contract/engine/detect';
import { useEffect, useState } from 'react';
import { useFolio } from '../../../shell/folio-context';
import type { Shutter } from './shutter';

const PAUSE_MS = 50;

/** The camera refuses shots during a phone call and in the background. */
const PAUSE_AFTER_FAILURE_MS = 2000;

/** Looks for the page as often as the camera gives a picture. Without a shutter, it rests. */
export function useLiveOutline(shutter: Shutter | undefined): Detection | undefined {
  const { jobPage } = useFolio();
  const [found, setFound] = useState<{ by: Shutter; detection?: Detection }>();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isWatching = true;

    async function detect(by: Shutter): Promise<Detection | undefined> {
      const glimpse = await by.glimpse();
      return glimpse && isWatching ? jobPage.call(detectEngine, 'findPageInGlimpse', { glimpse }) : undefined;
    }

    async function look(by: Shutter): Promise<void> {
      // A failure only hides the outline. If it lasts, the next tap on the shutter reports it.
      const [outcome] = await Promise.allSettled([detect(by)]);
      if (!isWatching) return;
      const hasWorked = outcome.status === 'fulfilled';
      setFound({ by, detection: hasWorked ? outcome.value : undefined });
      timer = setTimeout(() => void look(by), hasWorked ? PAUSE_MS : PAUSE_AFTER_FAILURE_MS);
    }

    if (shutter) void look(shutter);
    return () => {
      isWatching = false;
      clearTimeout(timer);
    };
  }, [shutter, jobPage]);

  return found?.by === shutter ? found?.detection : undefined;
}
