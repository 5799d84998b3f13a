/** The state of the stand-in phone, which tests set and read. */
function fresh() {
  return {
    language: 'en',
    /** Database name to its sql.js connection. */
    databases: new Map(),
    mmkv: new Map(),
    cameraAllowed: true,
    /** What the photo picker returns next: `{ width, height }` each. */
    photos: [],
    /** How long the picker takes to hand them over, in ms. */
    pickerDelay: 0,
    resizes: [],
    roomForPhotos: true,
    /** What the document picker returns next: `{ name, bytes }` each. */
    documents: [],
    /** What went to the share sheet: `{ name, bytes }` each. */
    shared: [],
    notifications: { permission: 'granted', answer: 'granted', asked: 0, scheduled: new Map(), shown: [], cancelled: [], lastResponse: null, listeners: new Set() },
  };
}

export const phone = fresh();

export function wipePhone() {
  Object.assign(phone, fresh());
}

/** Shows the notifications whose time has come, and returns the state of them all. */
export function deliverNotifications() {
  const { scheduled, shown } = phone.notifications;
  for (const [id, request] of scheduled) {
    if (!(request.trigger.date > Date.now())) {
      scheduled.delete(id);
      shown.push(request);
    }
  }
  return phone.notifications;
}
