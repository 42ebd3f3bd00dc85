import { createWatchable } from '../../../core/emitter';
import { readCopy, saveCopy } from '../copies';
import { perUser } from '../perUser';

/** A small table that starts from the app's own copy. Null until that has been read. */
export const copiedTable = <Value>(name: string) =>
  perUser(() => {
    type Table = Record<string, Value | undefined>;
    const table = createWatchable<Table | null>(null);
    const loaded = readCopy<Table>(name).then(kept => table.set(kept ?? {}));
    return {
      table,
      async update(changes: Table) {
        await loaded;
        const before = table.get();
        if (
          Object.entries(changes).some(([id, value]) => before?.[id] !== value)
        ) {
          table.set({ ...before, ...changes });
          saveCopy(name, table.get());
        }
      },
    };
  });
