export const ALERT_TYPES = ['pollen', 'pollution', 'aqi'] as const;
export type AlertType = (typeof ALERT_TYPES)[number];

export const THRESHOLDS = [1, 2, 3, 4, 5] as const;
export type Threshold = (typeof THRESHOLDS)[number];
const DEFAULT_THRESHOLD: Threshold = 3;

export interface AlertSetting {
  type: AlertType;
  enabled: boolean;
  threshold: Threshold;
}

/** One setting per type: the stored one, or on at the default threshold. */
export function withDefaultAlertSettings(stored: readonly AlertSetting[]): AlertSetting[] {
  return ALERT_TYPES.map(
    (type) =>
      stored.find((setting) => setting.type === type) ?? {
        type,
        enabled: true,
        threshold: DEFAULT_THRESHOLD,
      },
  );
}
