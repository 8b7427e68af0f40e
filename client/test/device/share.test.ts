import { Share } from 'react-native';
import { share } from '../../device/phone/share.ts';

test('the share sheet gets the text and nothing else', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await share('Glass jar → Glas (Aarhus): It is glass.');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Glass jar → Glas (Aarhus): It is glass.' });
});
