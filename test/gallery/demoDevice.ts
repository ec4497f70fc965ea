import { DEMO_USERS } from '../../dev/demoIncident';

/** `openDevice` options for the demo incident's map. Tests that save features create their own. */
export const DEMO_DEVICE = {
  user: DEMO_USERS.division,
  incidentName: 'Granite Creek',
  position: DEMO_USERS.division.startPosition,
};
