import type { Device, DocumentSharing, KeyValueStorage } from '@catkin/mobile/src/platform/device';
import { portableServices } from '@catkin/mobile/src/platform/expo/portable-services';
import { browserNotifications } from './browser-notifications';

const browserSecrets: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const browserSharing: DocumentSharing = {
  /** Opens the browser's print dialog, which can save a PDF. */
  async sharePdf(fileName, html) {
    await browserSharing.removeExports();
    const frame = Object.assign(document.createElement('iframe'), {
      id: 'handout',
      title: fileName,
      srcdoc: html,
      hidden: true,
    });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
  async shareCsv(fileName, csv) {
    const href = URL.createObjectURL(new Blob([csv], { type: 'text/csv' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
  removeExports: async () => document.getElementById('handout')?.remove(),
};

/** Only one tab can have SQLite's files open, so a second says that it is waiting, and waits. */
export function soleTab(): Promise<void> {
  const notice = Object.assign(document.createElement('p'), {
    textContent: 'Catkin is open in another tab. Close that one to go on here.',
  });
  notice.style.cssText = 'padding:24px;font:16px system-ui;text-align:center';
  return new Promise((resolve) => {
    const holdForGood = (): Promise<never> => {
      notice.remove();
      resolve();
      return new Promise(() => undefined);
    };
    void navigator.locks.request('catkin', { ifAvailable: true }, (lock) => {
      if (lock) return holdForGood();
      document.body.prepend(notice);
      return navigator.locks.request('catkin', holdForGood);
    });
  });
}

export function browserServices(controlUrl: string): Omit<Device, 'apiUrl' | 'billing'> {
  return {
    ...portableServices,
    secrets: browserSecrets,
    sharing: browserSharing,
    notifications: browserNotifications(controlUrl),
  };
}
