import { allowsSlideLogo } from '@folio/contract/relay/tiers';
import { useQuery } from '@tanstack/react-query';
import { useEntitlement } from '../../billing/use-entitlement';
import { takeInPhoto } from '../../documents/import';
import { useFolio } from '../../shell/folio-context';

const FOLDER = 'logo';

interface Logo {
  isAllowed: boolean;
  /** Only while the tier allows one. */
  picture?: { path: string; uri: string };
  pick: () => Promise<void>;
  remove: () => Promise<void>;
}

/** The user's logo, which is kept for all their decks. */
export function useLogo(): Logo {
  const folio = useFolio();
  const { storage, services } = folio;
  const isAllowed = allowsSlideLogo(useEntitlement().tier);
  const { data, refetch } = useQuery({
    queryKey: ['logo'],
    queryFn: async () => {
      const [name] = await storage.files.list(FOLDER);
      const path = `${FOLDER}/${name}`;
      return name ? { path, uri: await storage.files.uriOf(path) } : null;
    },
  });

  async function pick(): Promise<void> {
    const [photo] = await services.inbox.pickPhotos({ several: false });
    if (!photo) return;
    await storage.inScratch(async (folder) => {
      await takeInPhoto(folio, photo, folder);
      await storage.files.remove(FOLDER);
      await storage.files.move(folder, FOLDER);
    });
    await refetch();
  }

  async function remove(): Promise<void> {
    await storage.files.remove(FOLDER);
    await refetch();
  }

  return { isAllowed, picture: isAllowed && data ? data : undefined, pick, remove };
}
