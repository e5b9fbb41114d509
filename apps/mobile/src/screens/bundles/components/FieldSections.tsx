import type { BundleField, BundleKind } from '@crewfold/api-client';

import { DetailSection, Icon, Row, RowGroup, TextSection, useToast } from '../../../components';
import { BUNDLES } from '../../../constants/bundles';
import { useDialler, useFormat } from '../../../hooks';
import { useServices } from '../../../services';
import { getKind } from '../bundleData';
import { formatFieldValue } from '../itemText';
import type { ItemPartProps } from './types';

const SHORT_VALUE_TYPES = ['text', 'number', 'money', 'date', 'time', 'choice', 'employee', 'project'];

/** An item's links, short values and notes. */
export function FieldSections({ kinds, kind, item, navigation }: ItemPartProps & { kinds: readonly BundleKind[] }) {
  const format = useFormat();
  const showToast = useToast();
  const dialPhoneNumber = useDialler();
  const { system } = useServices();
  const { accent } = BUNDLES[item.bundle];
  const fields = kind.dataFields.filter((field) => field.key in item.data);
  const getText = (field: BundleField) => formatFieldValue(item, field, format) ?? '';

  async function openUrl(url: string) {
    if (!(await system.openUrl(url))) {
      showToast('No app on this phone can open the link.', { isError: true });
    }
  }

  function renderLink(field: BundleField) {
    const value = String(item.data[field.key]);
    if (field.isPhone) {
      return (
        <Row
          key={field.key}
          icon="phone-outline"
          accent="success"
          title="Call"
          subtitle={value}
          onPress={() => dialPhoneNumber(value)}
        />
      );
    }
    if (field.type === 'url') {
      return (
        <Row
          key={field.key}
          icon="link-variant"
          accent={accent}
          title={`Open ${field.label.toLowerCase()}`}
          subtitle={value.split('/')[2]}
          trailing={<Icon name="open-in-new" color="textSecondary" />}
          onPress={() => void openUrl(value)}
        />
      );
    }
    if (field.type !== 'item' || !field.kind) {
      return null;
    }
    return (
      <Row
        key={field.key}
        icon={getKind(kinds, field.kind).icon}
        accent={accent}
        title={getText(field)}
        subtitle={`${field.label} · ${item.references.find(({ id }) => id === value)?.code}`}
        onPress={() => navigation.push('BundleItem', { bundle: item.bundle, id: value })}
      />
    );
  }

  return (
    <>
      <RowGroup>{fields.map(renderLink)}</RowGroup>
      <DetailSection
        items={fields
          .filter((field) => SHORT_VALUE_TYPES.includes(field.type) && !field.isMultiline && !field.isPhone)
          .map((field) => ({ label: field.label, value: getText(field) }))}
      />
      {fields
        .filter((field) => field.isMultiline)
        .map((field) => (
          <TextSection key={field.key} title={field.label} text={getText(field)} />
        ))}
    </>
  );
}
