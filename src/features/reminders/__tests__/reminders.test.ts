import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '@/lib/dates';
import {
  buildAnswer,
  buildProfile,
  buildRecordPage,
  CORRECT_OPTION,
  LATER_TIMESTAMP,
} from '@test/factories';
import { createMemoryNotifications } from '@test/memory-notifications';
import { advanceTime, renderApp, type RenderAppOptions } from '@test/render-app';
import { refuseToken, type StubHandlers } from '@test/stub-api';
import { setTimeZone } from '@test/time-zone';
import { fillField, getTab, pressButton } from '@test/user-actions';

/** Opens Profile at 09:00 on March 10, 2027, unless `options` says otherwise. */
async function renderReminders(
  options: RenderAppOptions = {},
  notifications = createMemoryNotifications('granted'),
) {
  const app = await renderApp({ url: '/profile', services: { notifications }, ...options });
  return { ...app, notifications };
}

async function setSwitch(name: string, isOn: boolean): Promise<void> {
  fireEvent(screen.getByLabelText(name), 'valueChange', isOn);
  await advanceTime();
}

async function returnToForeground(): Promise<void> {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('active')));
  await advanceTime();
}

describe('permission', () => {
  it('is not requested at launch, even if another phone switched a reminder on', async () => {
    const { notifications } = await renderReminders(
      { profile: { streakAlerts: true } },
      createMemoryNotifications('requestable'),
    );

    expect(notifications).toMatchObject({ promptCount: 0, schedule: [] });
  });

  it.each(['Study reminder', 'Streak alert'])('is requested by switching on %s', async (name) => {
    const { notifications } = await renderReminders({}, createMemoryNotifications('requestable'));

    await setSwitch(name, true);

    expect(notifications.promptCount).toBe(1);
    expect(notifications.schedule).toHaveLength(28);
  });

  it('can be granted for a reminder that another phone switched on', async () => {
    const { notifications } = await renderReminders(
      { profile: { streakAlerts: true } },
      createMemoryNotifications('requestable'),
    );

    await pressButton(/^Allow notifications/);

    expect(notifications.schedule).toHaveLength(28);
  });

  it('shows "Enable in system settings" on both switches after a refusal', async () => {
    await renderReminders({}, createMemoryNotifications('requestable', 'denied'));

    await setSwitch('Streak alert', true);

    expect(screen.getAllByText('Enable in system settings')).toHaveLength(2);
  });

  it('links to the system settings while it is denied', async () => {
    const { notifications } = await renderReminders({}, createMemoryNotifications('denied'));

    await pressButton(/^Open system settings/);

    expect(notifications.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('is read again on return to the foreground', async () => {
    const { notifications } = await renderReminders(
      { profile: { streakAlerts: true } },
      createMemoryNotifications('denied'),
    );

    notifications.permission = 'granted';
    await returnToForeground();

    expect(screen.queryByText('Enable in system settings')).toBeNull();
    expect(notifications.schedule).toHaveLength(28);
  });
});

describe('schedule', () => {
  it('shows a changed reminder time', async () => {
    await renderReminders({ profile: { reminderTime: '18:00' } });

    await pressButton(/^Reminder time/);
    await fillField('Time of day', '2027-03-10T07:30');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Reminder time/ })).toHaveTextContent(/7:30\sAM/);
  });

  it('follows a changed reminder time', async () => {
    const { notifications } = await renderReminders({ profile: { reminderTime: '18:00' } });

    await pressButton(/^Reminder time/);
    await fillField('Time of day', '2027-03-10T07:30');
    await pressButton('Save');

    expect(notifications.schedule[0]?.date).toEqual(new Date('2027-03-11T07:30'));
  });

  it('is cleared when a tap on the row switches the reminder off', async () => {
    const { notifications } = await renderReminders({ profile: { reminderTime: '18:00' } });

    await userEvent.press(screen.getByText('Study reminder'));
    await advanceTime();

    expect(notifications.schedule).toEqual([]);
  });

  it('drops today’s streak alert after the first answer', async () => {
    const { notifications } = await renderReminders({
      url: '/modules/oxygen-therapy',
      profile: { streakAlerts: true },
    });
    await pressButton(/^Start/);
    expect(notifications.schedule[0]?.date).toEqual(new Date('2027-03-10T20:00'));

    await pressButton(CORRECT_OPTION);

    expect(notifications.schedule[0]?.date).toEqual(new Date('2027-03-11T20:00'));
  });

  it('is not rewritten by a later answer on the same day', async () => {
    const { notifications } = await renderReminders({
      url: '/modules/oxygen-therapy',
      profile: { streakAlerts: true },
      records: { answers: [buildAnswer({ localDate: '2027-03-10' })] },
    });
    const initialSchedule = notifications.schedule;

    await pressButton(/^Start/);
    await pressButton(CORRECT_OPTION);

    expect(notifications.schedule).toBe(initialSchedule);
  });

  it('gains a day when the app stays open past midnight', async () => {
    const { notifications } = await renderReminders({
      now: '2027-03-10T23:59:00',
      profile: { streakAlerts: true },
    });

    await advanceTime(2 * MS_PER_MINUTE);

    expect(notifications.schedule.at(-1)?.date).toEqual(new Date('2027-04-07T20:00'));
  });

  it('follows a new time zone on return to the foreground', async () => {
    setTimeZone('America/New_York');
    const { notifications } = await renderReminders({ profile: { streakAlerts: true } });

    setTimeZone('Pacific/Honolulu');
    await returnToForeground();

    expect(notifications.schedule[0]?.date).toEqual(new Date('2027-03-10T20:00-10:00'));
  });

  it('is written again on return to the foreground after a failure', async () => {
    const { notifications } = await renderReminders();
    jest.spyOn(notifications, 'replaceSchedule').mockRejectedValueOnce(new Error('Native failure'));
    await setSwitch('Streak alert', true);
    expect(screen.getByText(/^Couldn’t update your reminders/)).toBeOnTheScreen();

    await returnToForeground();

    expect(notifications.schedule).toHaveLength(28);
  });

  it('remains after the app closes', async () => {
    const { notifications } = await renderReminders({ profile: { streakAlerts: true } });

    screen.unmount();

    expect(notifications.schedule).toHaveLength(28);
  });

  it('is cleared by a sign-out', async () => {
    const { notifications } = await renderReminders({ profile: { streakAlerts: true } });

    await pressButton('Sign out');
    await userEvent.press(
      within(screen.getByLabelText(/^Sign out/)).getByRole('button', { name: 'Sign out' }),
    );
    await advanceTime();

    expect(notifications.schedule).toEqual([]);
  });
});

describe('after a sync', () => {
  /** Launches offline with streak alerts on, then syncs with `handlers` and returns the schedule. */
  async function readScheduleAfterSync(handlers: StubHandlers) {
    const api: StubHandlers = {};
    const { notifications } = await renderReminders({ api, profile: { streakAlerts: true } });
    Object.assign(api, {
      'GET /profile': () => buildProfile({ streakAlerts: true }),
      'GET /sync': () => buildRecordPage(),
      ...handlers,
    });
    await pressButton('Sync now');
    return notifications.schedule;
  }

  it('follows the settings from another phone', async () => {
    const schedule = await readScheduleAfterSync({
      'GET /profile': () => buildProfile({ reminderTime: '12:15', updatedAt: LATER_TIMESTAMP }),
    });

    expect(schedule.slice(0, 2).map(({ date }) => date)).toEqual([
      new Date('2027-03-10T12:15'),
      new Date('2027-03-11T12:15'),
    ]);
  });

  it('drops today’s streak alert for an answer on another phone', async () => {
    const schedule = await readScheduleAfterSync({
      'GET /sync': () => buildRecordPage({ answers: [buildAnswer({ localDate: '2027-03-10' })] }),
    });

    expect(schedule[0]?.date).toEqual(new Date('2027-03-11T20:00'));
  });

  it('has no reminders if the server ended the session', async () => {
    const schedule = await readScheduleAfterSync({
      'GET /profile': refuseToken,
      'POST /auth/refresh': refuseToken,
    });

    expect(schedule).toEqual([]);
  });
});

describe('a tap on a notification', () => {
  it('opens Home from another tab', async () => {
    const { notifications } = await renderReminders();

    act(notifications.tapNotification);
    await advanceTime();

    expect(getTab('Home')).toBeSelected();
  });

  it('opens Home from a screen above the tabs', async () => {
    const { notifications } = await renderReminders({ url: '/study' });
    await pressButton(/^Oxygen Therapy/);

    act(notifications.tapNotification);
    await advanceTime();

    expect(getTab('Home')).toBeSelected();
  });
});
