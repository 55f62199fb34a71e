const CONNECTION_EVENTS = ['online', 'offline'];

export const previewNetwork = {
  isOnline: async () => navigator.onLine,
  subscribe(listener) {
    CONNECTION_EVENTS.forEach((type) => window.addEventListener(type, listener));
    return () => CONNECTION_EVENTS.forEach((type) => window.removeEventListener(type, listener));
  },
};
