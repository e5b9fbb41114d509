import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Accent } from '../../constants/theme';
import { Avatar } from '../primitives/Avatar';
import type { IconName } from '../primitives/Icon';
import { IconBadge } from '../primitives/IconBadge';
import { StatusPill, type StatusPillProps } from '../primitives/StatusPill';
import { Text } from '../primitives/Text';
import { Card } from './Card';

interface IdentityCardProps {
  title: string;
  subtitle?: string | null;
  /** Without an icon, the card shows the initials of `title`. */
  icon?: IconName;
  accent?: Accent;
  status?: StatusPillProps | null;
  children?: ReactNode;
}

/** The top of a detail screen: what the record is, and its status. */
export function IdentityCard({ title, subtitle, icon, accent, status, children }: IdentityCardProps) {
  return (
    <Card>
      <View style={styles.identity}>
        {icon ? <IconBadge icon={icon} accent={accent} size={56} /> : <Avatar name={title} accent={accent} size={56} />}
        <View style={styles.text}>
          <Text variant="section">{title}</Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {status && (
            <View style={styles.status}>
              <StatusPill {...status} />
            </View>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 2 },
  status: { marginTop: spacing.xs },
});
