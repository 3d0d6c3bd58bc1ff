/** The API and the control page listen just above the app's own port, so the app can find them unaided. */
export function portsFrom(app: number): { app: number; api: number; control: number } {
  return { app, api: app + 1, control: app + 2 };
}
