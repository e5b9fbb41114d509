/** Builds a kind's form schema and initial values from its fields. */
import type { BundleField, BundleItem, BundleKind } from '@crewfold/api-client';
import { z } from 'zod';

import { addDaysToDate } from '../../utils/dates';
import {
  allowChoice,
  allowNumber,
  allowRecord,
  allowText,
  listRecords,
  requireChoice,
  requireNumber,
  requireRecord,
  requireText,
} from '../../utils/fieldSchemas';
import { listItemLines, toItemLineValues } from '../../utils/itemLines';
import { findLinkField } from './bundleData';
import { getLines, getLinkedIds, getRecord, isRangeEnd } from './itemText';

export type ItemData = Record<string, unknown>;

export interface ItemFormValues {
  title: string;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- react-hook-form derives no paths from unknown.
  data: Record<string, any>;
}

function buildFieldSchema(field: BundleField, isRequired: boolean): z.ZodType {
  const message = `${field.label} is required`;
  const maxLength = field.maxLength ?? undefined;
  const numberRules = {
    min: field.minValue ?? 0,
    max: field.maxValue ?? undefined,
    maxDecimals: field.decimalPlaces ?? undefined,
  };
  switch (field.type) {
    case 'text':
    case 'url':
      return isRequired ? requireText(message, maxLength) : allowText(maxLength);
    case 'number':
    case 'money':
      return isRequired ? requireNumber(message, numberRules) : allowNumber(numberRules);
    case 'date':
    case 'time':
    case 'choice':
      return isRequired ? requireChoice(message) : allowChoice();
    case 'employee':
    case 'project':
    case 'item':
      return isRequired ? requireRecord(message) : allowRecord();
    case 'items':
      return listRecords(isRequired ? message : undefined);
    case 'lines':
      return listItemLines(isRequired ? 'Add at least one item' : undefined);
  }
}

export function buildItemSchema(kind: BundleKind, isClosing: boolean) {
  const fieldSchemas = kind.dataFields.map((field) => [
    field.key,
    buildFieldSchema(field, field.isRequired || (isClosing && field.isRequiredToClose)),
  ]);
  const isTitleRequired = !kind.titleFrom && !kind.defaultTitle;
  return z.object({
    title: isTitleRequired ? requireText(`${kind.titleLabel} is required`) : allowText(),
    data: z.object(Object.fromEntries(fieldSchemas)),
  }) as unknown as z.ZodType<{ title: string; data: ItemData }, ItemFormValues>;
}

/** Returns what the form holds for `item`'s value of `field`, or for an empty field. */
function toFormValue(field: BundleField, item?: BundleItem): unknown {
  const value = item?.data[field.key];
  switch (field.type) {
    case 'employee':
    case 'project':
    case 'item':
      return item && value ? getRecord(item, value) : null;
    case 'items':
      return item ? getLinkedIds(item, field).map((id) => getRecord(item, id)) : [];
    case 'lines':
      return item ? toItemLineValues(getLines(item, field)) : [];
    default:
      return String(value ?? '');
  }
}

interface NewItemContext {
  today: string;
  linkedItem?: BundleItem;
  taxRate?: string;
}

function getInitialValue(field: BundleField, { today, taxRate = '' }: NewItemContext): unknown {
  if (field.key === 'taxRate') {
    return taxRate;
  }
  if (field.defaultDayOffset !== null) {
    return addDaysToDate(today, field.defaultDayOffset);
  }
  return field.defaultChoice ?? toFormValue(field);
}

/** Returns the form values that choosing `linkedItem` in `linkField` fills in, such as a room's rate. */
export function getDependentValues(kind: BundleKind, linkField: BundleField, linkedItem: BundleItem): ItemData {
  const fields = kind.dataFields.filter((field) => field.defaultFrom === linkField.key);
  return Object.fromEntries(fields.map((field) => [field.key, toFormValue(field, linkedItem)]));
}

export function buildSavedValues(kind: BundleKind, item: BundleItem): ItemFormValues {
  const data = Object.fromEntries(kind.dataFields.map((field) => [field.key, toFormValue(field, item)]));
  return { title: item.title, data };
}

export function buildNewValues(kind: BundleKind, context: NewItemContext): ItemFormValues {
  const { linkedItem } = context;
  const data = Object.fromEntries(kind.dataFields.map((field) => [field.key, getInitialValue(field, context)]));
  const linkField = linkedItem && findLinkField(kind, linkedItem.kind);
  if (!linkField) {
    return { title: '', data };
  }
  const link = { [linkField.key]: { id: linkedItem.id, name: linkedItem.title } };
  return { title: '', data: { ...data, ...link, ...getDependentValues(kind, linkField, linkedItem) } };
}

export function listMissingFields(kind: BundleKind, item: BundleItem): BundleField[] {
  return kind.dataFields.filter((field) => field.isRequiredToClose && !(field.key in item.data));
}

/** The fields that closing asks for: the missing ones, how the charge is paid, and the notes. */
export function listClosingFields(kind: BundleKind, item: BundleItem): BundleField[] {
  return [
    ...listMissingFields(kind, item),
    ...kind.dataFields.filter(({ key }) => key === 'payment' || key === 'notes'),
  ];
}

/** Keeps the keys of `data` whose input differs from `initial`, so that an edit overwrites nothing else. */
export function pickChangedData(data: ItemData, current: ItemFormValues, initial: ItemFormValues): ItemData {
  const isChanged = (key: string) => JSON.stringify(current.data[key]) !== JSON.stringify(initial.data[key]);
  return Object.fromEntries(Object.entries(data).filter(([key]) => isChanged(key)));
}

/** Groups `fields` into the form's rows. Two dates or two times in a row share one. */
export function groupIntoRows(fields: readonly BundleField[]): BundleField[][] {
  const rows: BundleField[][] = [];
  fields.forEach((field, index) => {
    if (isRangeEnd(fields, index)) {
      rows.at(-1)?.push(field);
    } else {
      rows.push([field]);
    }
  });
  return rows;
}
