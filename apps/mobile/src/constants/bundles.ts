import type { IconName } from '../components';
import type { BUNDLE_MODULES } from './access';
import type { Accent } from './theme';

export type BundleKey = (typeof BUNDLE_MODULES)[number];

/** How each bundle looks. Its kinds and fields come from the server. */
export const BUNDLES: Record<BundleKey, { title: string; icon: IconName; accent: Accent; description: string }> = {
  factory: { title: 'Manufacturing', icon: 'factory', accent: 'blue', description: 'Production and freight' },
  retail: { title: 'Retail', icon: 'storefront-outline', accent: 'pink', description: 'Bills and deliveries' },
  hospitality: { title: 'Hospitality', icon: 'room-service-outline', accent: 'teal', description: 'Rooms and tables' },
  education: { title: 'Education', icon: 'school-outline', accent: 'indigo', description: 'Courses and library' },
  construction: { title: 'Construction', icon: 'crane', accent: 'orange', description: 'Sites and claims' },
};
