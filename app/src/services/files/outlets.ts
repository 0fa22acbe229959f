import { fromByteArray } from 'react-native-quick-base64';
import Share from 'react-native-share';
import { leaseFile } from './phoneDisk';
import type { Outlets } from './types';

export const outlets: Outlets = {
  imageOf: (bytes, mimeType) => ({
    uri: `data:${mimeType};base64,${fromByteArray(bytes)}`,
    release: () => undefined,
  }),

  async share(bytes, name, mimeType) {
    const lease = await leaseFile(bytes, name);
    try {
      await Share.open({ url: lease.uri, type: mimeType, failOnCancel: false });
      return lease;
    } catch (error) {
      lease.release();
      throw error;
    }
  },
};
