import { useToast } from '../components/overlays/Toast';
import { useServices } from '../services';

/** Returns a function that opens the dialler, or says that the device has none. */
export function useDialler(): (phoneNumber: string) => Promise<void> {
  const { system } = useServices();
  const showToast = useToast();
  return async (phoneNumber) => {
    if (!(await system.dialPhoneNumber(phoneNumber))) {
      showToast("This device can't make calls.", { isError: true });
    }
  };
}
