/** An item's stored values, as the user reads them. */
import type { BundleField, BundleItem, BundleKind, ItemLine } from '@crewfold/api-client';

import type { PickedRecord, StatusPillProps } from '../../components';
import type { Accent } from '../../constants/theme';
import type { Format } from '../../hooks';
import { formatCount, formatNumber } from '../../utils/numbers';
import { NO_BREAK_SPACE } from '../../utils/text';

type StoredLine = Pick<ItemLine, 'inventoryItemId' | 'qty' | 'unitPrice'>;
type StatusAccents = Record<BundleItem['status'], Accent>;

const WORK_ACCENTS: StatusAccents = { open: 'warning', in_progress: 'blue', closed: 'success' };
const CATALOGUE_ACCENTS: StatusAccents = { open: 'success', in_progress: 'blue', closed: 'slate' };

export function getStatusPill(kind: BundleKind, item: BundleItem): StatusPillProps {
  const accents = kind.isCatalogue ? CATALOGUE_ACCENTS : WORK_ACCENTS;
  return { label: kind.statusLabels[item.status], accent: accents[item.status] };
}

export function describeClosing({ warning }: NonNullable<BundleKind['closing']>): string {
  return `${warning} It cannot be changed afterwards.`;
}

export function getRecord(item: BundleItem, id: unknown): PickedRecord {
  return { id: String(id), name: item.references.find((reference) => reference.id === id)?.name ?? '' };
}

export function getLinkedIds(item: BundleItem, field: BundleField): string[] {
  return (item.data[field.key] ?? []) as string[];
}

export function getLines(item: BundleItem, field: BundleField): ItemLine[] {
  return ((item.data[field.key] ?? []) as StoredLine[]).map((line) => {
    const reference = item.references.find(({ id }) => id === line.inventoryItemId);
    return { ...line, name: reference?.name ?? '', sku: reference?.sku ?? '', unit: reference?.unit ?? '' };
  });
}

/** Returns null for an empty field. */
export function formatFieldValue(item: BundleItem, field: BundleField, format: Format): string | null {
  const value = item.data[field.key];
  if (value === undefined) {
    return null;
  }
  switch (field.type) {
    case 'text':
    case 'url':
    case 'time':
      return String(value);
    case 'number':
      return [formatNumber(Number(value), 3), field.unit].filter(Boolean).join(field.unit === '%' ? '' : ' ');
    case 'money':
      return format.money(Number(value));
    case 'date':
      return format.date(String(value), 'short');
    case 'choice':
      return field.choices[String(value)] ?? null;
    case 'employee':
    case 'project':
    case 'item':
      return getRecord(item, value).name;
    case 'items':
    case 'lines':
      return formatCount((value as unknown[]).length, 'item');
  }
}

/** Two dates or two times in a row form a range. */
export function isRangeEnd(fields: readonly BundleField[], index: number): boolean {
  const type = fields[index]?.type;
  return (type === 'date' || type === 'time') && fields[index - 1]?.type === type;
}

/** Joins the item's code and its summary fields, less the link to `parentId`, on whose screen it is listed. */
export function summariseItem(kind: BundleKind, item: BundleItem, format: Format, parentId?: string): string {
  const fields = kind.dataFields.filter(
    ({ key, isSummary }) => isSummary && key in item.data && item.data[key] !== parentId,
  );
  const texts = fields.map((field, index) => {
    const value = formatFieldValue(item, field, format);
    const text = field.type === 'date' ? value?.replaceAll(' ', NO_BREAK_SPACE) : value;
    const separator = isRangeEnd(fields, index) ? ' – ' : ' · ';
    return `${index > 0 ? separator : ''}${field.key === 'dueDate' ? `Due ${text}` : text}`;
  });
  return [kind.isCatalogue ? '' : item.code, texts.join('')].filter(Boolean).join(' · ');
}
