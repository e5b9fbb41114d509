import { useConfirm } from '../../components';
import { useServices } from '../../services';
import { usePendingItemsDescription } from '../../services/queue';
import { signOut } from '../../store/session';

/** Returns a function that signs out, after a warning when queued items have not reached the server. */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  const confirm = useConfirm();
  const pendingSummary = usePendingItemsDescription();

  return async () => {
    const isConfirmed =
      !pendingSummary ||
      (await confirm({
        title: 'Sign out before syncing?',
        message: `${pendingSummary} Nothing is sent until you sign in on this phone again.`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await signOut(services).catch(services.crashReporter.recordError);
    }
  };
}
