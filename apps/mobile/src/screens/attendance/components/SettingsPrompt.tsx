import { EmptyState } from '../../../components';
import { useOpenSettings } from '../../../hooks';
import type { PermissionText } from '../permissionText';

export function SettingsPrompt(text: PermissionText) {
  const openSettings = useOpenSettings();
  return (
    <EmptyState
      {...text}
      accent="warning"
      action={{ label: 'Open settings', icon: 'cog-outline', onPress: openSettings }}
    />
  );
}
