import * as v from 'valibot';
import { folderOf, type Document } from '../../documents/document';
import type { Storage } from '../../storage/storage';

const STORE_DELAY_MS = 1500;

const placeSchema = v.object({
  mode: v.picklist(['pages', 'reading', 'grid']),
  position: v.object({ page: v.number(), offset: v.number() }),
});

type Place = v.InferOutput<typeof placeSchema>;

/** Where the reader left a Document. */
export class LastPlace {
  private readonly path: string;
  private place?: Place;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly storage: Storage,
    document: Document,
  ) {
    this.path = `${folderOf(document)}/place.json`;
  }

  async recall(): Promise<Place | undefined> {
    return this.place ?? this.storage.readJson(this.path, placeSchema);
  }

  note({ mode, position }: Place): void {
    this.place = { mode, position };
    this.timer ??= setTimeout(() => this.store(), STORE_DELAY_MS);
  }

  store(): void {
    if (this.timer === undefined) return;
    clearTimeout(this.timer);
    this.timer = undefined;
    // Reading must go on undisturbed on a full disk.
    this.storage
      .writeJson(this.path, this.place)
      .catch((error: unknown) => console.warn('The place was not stored.', error));
  }
}
