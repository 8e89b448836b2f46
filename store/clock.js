// The phone's 12 or 24-hour setting: true, false, or null when it does not say.
export const readUses24HourClock =
  () =>
  (dispatch, getState, { device }) =>
    device.uses24HourClock();
