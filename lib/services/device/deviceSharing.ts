import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Sharing } from '../sharing';
import { EXPORT_DIRECTORY } from './temporaryFiles';

export const deviceSharing: Sharing = {
  async shareJsonFile(fileName, json) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(json);
    await shareAsync(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
