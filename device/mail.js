import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

export const mail = {
  isAvailable: isAvailableAsync,
  composeMessage: ({ subject, attachmentUri }) =>
    composeAsync({ subject, attachments: [attachmentUri] }),
};
