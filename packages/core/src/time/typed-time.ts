const TYPED_TIME = /^(\d{1,2}?)[:.,h]?(\d{2})?(?:([ap])\.?m?\.?)?$/;

/** Reads a time as people type it ("20:30", "8.30 pm", "2030", "20h", "7") into `HH:mm`, or null. */
export function readTypedTime(typed: string): string | null {
  const match = TYPED_TIME.exec(typed.normalize('NFKC').toLowerCase().replace(/\s/g, ''));
  if (!match) return null;
  const [, typedHour, minute = '00', half] = match;
  let hour = Number(typedHour);
  if (half) {
    if (hour < 1 || hour > 12) return null;
    hour = (hour % 12) + (half === 'p' ? 12 : 0);
  }
  return hour < 24 && Number(minute) < 60 ? `${String(hour).padStart(2, '0')}:${minute}` : null;
}
