/** The last reply of `getCapabilities`: whether the server has each provider. */
export const capabilitiesStore = {
  name: 'capabilities',
  scope: 'device',
  version: 1,
  initialState: {},
};
