import {
  getListBundleItemsQueryKey,
  listBundleItems,
  useGetBundle,
  useListBundleItems,
  type BundleField,
  type BundleKind,
  type ListBundleItemsParams,
} from '@crewfold/api-client';

import type { BundleKey } from '../../constants/bundles';
import { usePagedQuery } from '../../hooks';

const REGISTRY_STALE_TIME_MS = 10 * 60_000;

/** The bundle's kinds, which change only when the server is updated. */
export function useBundleKinds(bundle: BundleKey) {
  return useGetBundle(bundle, { query: { staleTime: REGISTRY_STALE_TIME_MS, select: ({ kinds }) => kinds } });
}

export function useBundleItems(params: ListBundleItemsParams) {
  return usePagedQuery(getListBundleItemsQueryKey(params), (cursor, signal) =>
    listBundleItems({ ...params, cursor }, signal),
  );
}

/** The tax rate of the latest item of `kind` as an input's text, which a new one starts with. */
export function useLastTaxRate(bundle: BundleKey, kind: string, { enabled = true } = {}) {
  return useListBundleItems(
    { bundle, kind },
    { query: { enabled, select: ({ results: [item] }) => String(item?.data.taxRate ?? '') } },
  );
}

export function getKind(kinds: readonly BundleKind[], key: string): BundleKind {
  const kind = kinds.find((candidate) => candidate.key === key);
  if (!kind) {
    throw new Error(`kinds has no entry with key ${key}`);
  }
  return kind;
}

/** Returns the field through which items of `kind` refer to one item of the kind `targetKey`. */
export function findLinkField(kind: BundleKind, targetKey: string): BundleField | undefined {
  return kind.dataFields.find((field) => field.type === 'item' && field.kind === targetKey);
}

/** "Add a room", "Add an inspection" */
export function getAddLabel({ name }: BundleKind): string {
  return `Add ${/^[AEIOU]/.test(name) ? 'an' : 'a'} ${name.toLowerCase()}`;
}
