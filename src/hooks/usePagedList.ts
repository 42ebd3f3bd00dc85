import { useCallback, useEffect, useRef, useState } from 'react';
import type { WithId } from '../../core/fields';
import type { QuerySpec } from '../../core/query';
import { readCopy, saveCopy } from '../services/copies';
import {
  watchPages,
  type Listing,
  type ListSource,
  type PagedWatch,
} from '../services/pages';
import { describeError } from '../utils/errors';

interface Options {
  pageSize: number;
  /** Keeps the first page under this name, so that it opens at once and offline. */
  copyName?: string;
  /** Keeps the items, and stops following them for now. */
  paused?: boolean;
}

export interface PagedList<T> extends Listing<T> {
  loading: boolean;
  error?: string;
  loadMore(): void;
  retry(): void;
}

const NOTHING = { items: [], hasMore: false };

/** A query as a live, paged list. Memoise `spec`: a new one starts the list again. */
export const usePagedList = <T>(
  spec: QuerySpec,
  { pageSize = 20, ...options }: Partial<Options> = {},
) =>
  useListOf<T>(
    useCallback(
      (onChange, onError) => watchPages(spec, pageSize, onChange, onError),
      [spec, pageSize],
    ),
    { pageSize, ...options },
  );

export function useListOf<T>(
  source: ListSource<T>,
  { pageSize, copyName, paused }: Options,
): PagedList<T> {
  const [listing, setListing] = useState<Listing<T>>();
  const [error, setError] = useState<string>();
  const [attempt, setAttempt] = useState(0);
  const watch = useRef<PagedWatch>(null);

  // An effect would come one render late, and pass the old items off as the new source's.
  const [listed, setListed] = useState({ source });
  if (listed.source !== source) {
    setListed({ source });
    setListing(undefined);
  }

  useEffect(() => {
    setListing(undefined);
    setError(undefined);
    const pages = source(
      fresh => {
        setListing(fresh);
        if (copyName) {
          saveCopy(copyName, fresh.items.slice(0, pageSize));
        }
      },
      failure => setError(describeError(failure)),
    );
    watch.current = pages;
    if (copyName) {
      void readCopy<WithId<T>[]>(copyName).then(items => {
        if (items && watch.current === pages) {
          setListing(fresh => fresh ?? { items, hasMore: false });
        }
      });
    }
    return () => {
      watch.current = null;
      pages.stop();
    };
  }, [source, pageSize, copyName, attempt]);

  useEffect(() => {
    const pages = watch.current;
    if (paused && pages) {
      pages.stop();
      // It may not be empty any more when it shows again.
      setListing(kept => (kept?.items.length ? kept : undefined));
      return () => (watch.current === pages ? pages.resume?.() : undefined);
    }
  }, [paused]);

  return {
    ...(listing ?? NOTHING),
    loading: !listing && !error,
    error,
    loadMore: () => watch.current?.loadMore(),
    retry: () => setAttempt(count => count + 1),
  };
}
