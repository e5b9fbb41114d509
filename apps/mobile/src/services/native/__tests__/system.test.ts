import { Linking } from 'react-native';

import { system } from '../system';

it("opens the app's system settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

  await system.openSettings();

  expect(openSettings).toHaveBeenCalled();
});

it('dials a phone number without its formatting', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await system.dialPhoneNumber('+971 (50) 555-0100');

  expect(openUrl).toHaveBeenCalledWith('tel:+971505550100');
});

it('resolves with false when no app handles the URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no activity found'));

  expect(await system.openUrl('mailto:hr@example.com')).toBe(false);
});
