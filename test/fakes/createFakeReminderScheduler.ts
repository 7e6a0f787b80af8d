/** `scheduledReminder` is the notification that a phone would deliver. */
export function createFakeReminderScheduler() {
  const scheduler = {
    permission: "granted",
    scheduledReminder: null,
    requestPermission: jest.fn(async () => scheduler.permission),
    getPermission: jest.fn(async () => scheduler.permission),
    schedule: jest.fn(async (time, content) => {
      scheduler.scheduledReminder = { time, ...content };
    }),
    cancel: jest.fn(async () => {
      scheduler.scheduledReminder = null;
    }),
    openSystemSettings: jest.fn(async () => {}),
  };
  return scheduler;
}
