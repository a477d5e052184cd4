// Models SchedulerModule.swift and PresentationModule.swift of expo-notifications 57. Time is `Date.now`.

interface NotificationRequest {
  identifier: string;
  content: { title: string };
  trigger: { seconds: number };
}

const pendingById = new Map<string, { title: string; dueEpochMs: number }>();
const shownTitlesById = new Map<string, string>();
const postedEpochTimesMs: number[] = [];

function postDueNotifications() {
  for (const [identifier, { title, dueEpochMs }] of pendingById) {
    if (dueEpochMs > Date.now()) continue;
    pendingById.delete(identifier);
    shownTitlesById.set(identifier, title);
    postedEpochTimesMs.push(dueEpochMs);
  }
}

export const fakeNotifications = {
  reset() {
    pendingById.clear();
    shownTitlesById.clear();
    postedEpochTimesMs.length = 0;
  },
  /** Includes the notifications that were dismissed since. */
  listPostedEpochTimesMs() {
    postDueNotifications();
    return [...postedEpochTimesMs];
  },
  listShownTitles() {
    postDueNotifications();
    return [...shownTitlesById.values()];
  },
};

export async function scheduleNotificationAsync({ identifier, content, trigger }: NotificationRequest) {
  postDueNotifications();
  pendingById.set(identifier, { title: content.title, dueEpochMs: Date.now() + trigger.seconds * 1000 });
  return identifier;
}

export async function cancelScheduledNotificationAsync(identifier: string) {
  postDueNotifications();
  pendingById.delete(identifier);
}

export async function dismissNotificationAsync(identifier: string) {
  postDueNotifications();
  shownTitlesById.delete(identifier);
}
