import { useGetBundleItem, type BundleItem, type BundleKind } from '@crewfold/api-client';

import { IdentityCard, ItemLinesSection, Notice, QueryScreen, Screen } from '../../components';
import { BUNDLES } from '../../constants/bundles';
import { useFormat } from '../../hooks';
import type { BundlesStackParamList } from '../../navigation/BundlesStack';
import type { DomainScreenProps } from '../../navigation/types';
import { findLinkField, getKind, useBundleKinds } from './bundleData';
import { ChargeSection } from './components/ChargeSection';
import { ChecklistSection } from './components/ChecklistSection';
import { FieldSections } from './components/FieldSections';
import { ItemMenu } from './components/ItemMenu';
import { ItemProgress } from './components/ItemProgress';
import { RelatedSection } from './components/RelatedSection';
import { hasStatusActions, StatusActions } from './components/StatusActions';
import { getLines, getStatusPill } from './itemText';

type ScreenProps = DomainScreenProps<BundlesStackParamList, 'BundleItem'>;

interface ItemDetailProps extends Pick<ScreenProps, 'navigation'> {
  kinds: readonly BundleKind[];
  item: BundleItem;
  onRefresh: () => Promise<unknown>;
}

function ItemDetail({ kinds, item, navigation, onRefresh }: ItemDetailProps) {
  const format = useFormat();
  const kind = getKind(kinds, item.kind);
  const { accent } = BUNDLES[item.bundle];
  const status = getStatusPill(kind, item);
  const actionProps = { kind, item, navigation };
  const timestamp = format.dateTime(item.closedAt ?? item.createdAt);
  const listFields = (type: string) => kind.dataFields.filter((field) => field.type === type);

  return (
    <Screen
      title={kind.name}
      actions={!item.isReadOnly && <ItemMenu {...actionProps} />}
      footer={hasStatusActions(kind, item) && <StatusActions {...actionProps} />}
      onRefresh={onRefresh}
    >
      <IdentityCard
        title={item.title}
        subtitle={`${item.code} · ${timestamp}`}
        icon={kind.icon}
        accent={accent}
        status={status}
      >
        {item.progress && <ItemProgress progress={item.progress} accent={accent} />}
      </IdentityCard>
      {item.isOverdue && <Notice tone="error" message={`Overdue since ${format.date(String(item.data.dueDate))}.`} />}
      <FieldSections kinds={kinds} {...actionProps} />
      {listFields('lines').map((field) => (
        <ItemLinesSection
          key={field.key}
          title={field.label}
          lines={getLines(item, field)}
          hasPrices={item.total !== null}
        />
      ))}
      <ChargeSection item={item} />
      {listFields('items').map((field) => (
        <ChecklistSection key={field.key} field={field} item={item} navigation={navigation} />
      ))}
      {kinds.map((relatedKind) => {
        const linkField = findLinkField(relatedKind, kind.key);
        return (
          linkField && (
            <RelatedSection
              key={relatedKind.key}
              kind={relatedKind}
              target={item}
              canAdd={linkField.statuses.includes(item.status)}
              navigation={navigation}
            />
          )
        );
      })}
    </Screen>
  );
}

export function BundleItemDetailScreen({ route, navigation }: ScreenProps) {
  const { bundle, id } = route.params;
  const kindsQuery = useBundleKinds(bundle);
  const itemQuery = useGetBundleItem(id);
  const { title } = BUNDLES[bundle];

  return (
    <QueryScreen title={title} query={kindsQuery}>
      {(kinds) => (
        <QueryScreen title={title} query={itemQuery}>
          {(item) => <ItemDetail kinds={kinds} item={item} navigation={navigation} onRefresh={itemQuery.refetch} />}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
