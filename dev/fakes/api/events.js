export function createEventsState() {
  return { unacknowledgedEvents: [] };
}

export const eventsHandlers = {
  'GET /events': ({ state }) => ({ events: state.unacknowledgedEvents }),
  'POST /events/acknowledge': ({ state, body }) => {
    state.unacknowledgedEvents = state.unacknowledgedEvents.filter(
      ({ payload }) => !body.eventIds.includes(payload.eventId),
    );
  },
  'POST /locations': ({ state, body }) => {
    state.locations.push(...body.locations);
    return { events: state.unacknowledgedEvents };
  },
};
