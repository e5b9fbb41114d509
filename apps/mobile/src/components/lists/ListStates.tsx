import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useTheme } from '../../hooks/useTheme';
import { EmptyState, type EmptyStateProps } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { Notice } from '../feedback/Notice';
import { SkeletonRows } from '../feedback/Skeleton';

export function NoResultsState() {
  return <EmptyState icon="magnify" accent="slate" title="No results" message="Try another search or filter." />;
}

interface ListPlaceholderProps {
  query: PagedQuery<unknown>;
  empty: EmptyStateProps;
  isFiltered?: boolean;
}

/** What a list shows while it has no items. A failed request never looks like an empty list. */
export function ListPlaceholder({ query, empty, isFiltered }: ListPlaceholderProps) {
  if (query.error || (query.isPaused && !query.isLoaded)) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
  }
  if (!query.isLoaded) {
    return <SkeletonRows />;
  }
  if (isFiltered) {
    return <NoResultsState />;
  }
  return <EmptyState {...empty} />;
}

export function ListFooter({ query }: { query: PagedQuery<unknown> }) {
  const { colors } = useTheme();
  if (query.isLoadingNextPage) {
    return <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.spinner} />;
  }
  if (query.error) {
    return (
      <Notice
        tone="warning"
        message="This list may be incomplete or out of date."
        action={{ label: 'Retry', onPress: query.retry }}
      />
    );
  }
  return null;
}

const styles = StyleSheet.create({ spinner: { padding: spacing.lg } });
