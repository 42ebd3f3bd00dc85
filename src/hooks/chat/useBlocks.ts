import { useState } from 'react';
import type { LiveThread } from './useThread';

const BLOCK_SIZE = 10;

/** Neighbouring messages, as their places in the thread. */
export interface Block {
  key: string;
  indexes: number[];
}

/**
 * A list redraws all its cells for each new item, so a thread's cells are blocks of messages.
 * They are counted from one fixed message, so each stays in its block as the thread grows.
 */
export function useBlocks({ items, delivered }: LiveThread) {
  const [originId, setOriginId] = useState<string>();
  const origin = items.findIndex(({ id }) => id === originId);
  if (origin < 0 && items.length > 0) {
    setOriginId((delivered[0] ?? items[0]).id);
  }
  const blocks: Block[] = [];
  items.forEach((_, index) => {
    const key = String(Math.floor((index - origin) / BLOCK_SIZE));
    if (blocks[blocks.length - 1]?.key !== key) {
      blocks.push({ key, indexes: [] });
    }
    blocks[blocks.length - 1].indexes.push(index);
  });
  return blocks;
}
