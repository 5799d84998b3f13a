// Records what is scheduled and cancelled. What has come due by the clock moves to `shown`.
jest.mock('expo-notifications', () => {
  const state = () => require('../phone').deliverNotifications();
  const permission = () => ({ status: state().permission, granted: state().permission === 'granted', canAskAgain: state().permission !== 'denied' });
  return {
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationChannelAsync: async () => null,
    setNotificationHandler() {},
    getPermissionsAsync: async () => permission(),
    async requestPermissionsAsync() {
      Object.assign(state(), { asked: state().asked + 1, permission: state().answer });
      return permission();
    },
    getAllScheduledNotificationsAsync: async () => [...state().scheduled.values()],
    async scheduleNotificationAsync(request) {
      if (request.trigger.date <= Date.now())
        throw new Error('The date is in the past');
      state().scheduled.set(request.identifier, request);
      state();
      return request.identifier;
    },
    async cancelScheduledNotificationAsync(id) {
      state().scheduled.delete(id);
      state().cancelled.push(id);
    },
    getLastNotificationResponse: () => state().lastResponse,
    clearLastNotificationResponse: () => state().lastResponse = null,
    addNotificationResponseReceivedListener(listener) {
      state().listeners.add(listener);
      return { remove: () => state().listeners.delete(listener) };
    },
  };
});
