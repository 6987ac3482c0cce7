import Share from 'react-native-share';
import type { ShareSheet } from '../types';

export const share: ShareSheet = {
  async shareText({ title, message }) {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },
};
