import { exportForWeb } from '@catkin/dev/server/expo-cli';

export default async function exportApp() {
  if (!process.env.REUSE_EXPORT) await exportForWeb();
}
