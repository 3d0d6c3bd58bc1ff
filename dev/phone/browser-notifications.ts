import { notificationText } from '@catkin/mobile/src/i18n/notifications';
import type { NotificationTap } from '@catkin/mobile/src/platform/notifications';
import { systemClock } from '@catkin/mobile/src/platform/system-clock';
import { wordNotice } from '@catkin/mobile/src/services/alert-delivery';
import type { PhoneCommand } from '../phone-commands';
import { LocalNotifications, type ShownNotification } from './local-notifications';

const STORAGE_KEY = 'dev.notifications';
const TICK_MS = 1000;

function element(tag: string, style: string, ...children: (Node | string)[]): HTMLElement {
  const node = document.createElement(tag);
  node.style.cssText = style;
  node.append(...children);
  return node;
}

function banner(shown: ShownNotification, notifications: LocalNotifications): HTMLElement {
  function button(label: string, tap?: NotificationTap): HTMLElement {
    const node = element(
      'button',
      'font:inherit;min-height:36px;margin:8px 8px 0 0;padding:0 12px;border:0;border-radius:8px',
      label,
    );
    node.onclick = () => {
      notifications.dismiss(shown);
      if (tap) void notifications.tap(tap);
    };
    return node;
  }
  return element(
    'article',
    'max-width:440px;margin:0 auto;padding:12px 16px',
    element('b', '', shown.title),
    element('div', '', shown.body),
    shown.action ? button(notificationText.logAction, shown.action) : '',
    button('Open', shown.tap),
    button('Dismiss'),
  );
}

/** Local notifications as banners above the page, kept across reloads and obeying the control page. */
export function browserNotifications(controlUrl: string): LocalNotifications {
  const tray = element(
    'aside',
    'flex:none;max-height:40%;overflow:auto;background:#2b2f33;color:#fff;font:14px/1.4 system-ui',
  );
  tray.ariaLabel = 'Notifications';
  document.body.style.cssText = 'display:flex;flex-direction:column';
  document.getElementById('root')?.style.setProperty('min-height', '0');
  document.body.prepend(tray);

  let drawn: ShownNotification[] | undefined;
  function draw(): void {
    const { shown } = notifications.centre;
    if (shown !== drawn) tray.replaceChildren(...shown.map((each) => banner(each, notifications)));
    drawn = shown;
  }
  const stored = localStorage.getItem(STORAGE_KEY);
  const notifications = new LocalNotifications(
    systemClock,
    stored ? JSON.parse(stored) : undefined,
    (centre) => {
      localStorage.setItem(STORAGE_KEY, JSON.stringify(centre));
      draw();
    },
  );
  draw();
  setInterval(() => notifications.deliverDue(), TICK_MS);

  new EventSource(`${controlUrl}/phone/commands`).onmessage = ({ data }) => {
    const command: PhoneCommand = JSON.parse(data);
    if (command.kind === 'fireReminder') return notifications.fireReminder();
    const { alert } = command;
    notifications.injectAlert(
      wordNotice({ id: alert.id, alerts: [alert], showAt: systemClock.now(), silent: false }, systemClock),
    );
  };
  return notifications;
}
