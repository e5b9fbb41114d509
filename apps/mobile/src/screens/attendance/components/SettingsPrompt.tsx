import { EmptyState } from '../../../components';
import { useServices } from '../../../services';
import type { PermissionText } from '../permissionText';

export function SettingsPrompt(text: PermissionText) {
  const { system, crashReporter } = useServices();
  const openSettings = () => void system.openSettings().catch(crashReporter.recordError);
  return (
    <EmptyState
      {...text}
      accent="warning"
      action={{ label: 'Open settings', icon: 'cog-outline', onPress: openSettings }}
    />
  );
}
