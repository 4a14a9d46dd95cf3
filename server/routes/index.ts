import { appointmentRoutes } from './appointments';
import { signInRoutes } from './auth';
import { availabilityRoutes } from './availability';
import { bookingRoutes } from './booking';
import { customerRoutes } from './customers';
import { discoveryRoutes } from './discovery';
import { deletionRoutes } from './deletion';
import { inviteRoutes } from './invites';
import { mailedLinkRoutes } from './mailed-links';
import { noticeRoutes } from './notices';
import { passwordRoutes } from './password';
import { photoRoutes } from './photos';
import { placeRoutes } from './places';
import { pointsRoutes } from './points';
import { pointsProgramRoutes } from './points-program';
import { profileRoutes } from './profile';
import type { Routes } from './route';
import { serviceRoutes } from './services';
import { shopRoutes } from './shops';
import { slotRoutes } from './slots';
import { systemRoutes } from './system';

export const routes: Routes = {
  ...systemRoutes,
  ...signInRoutes,
  ...mailedLinkRoutes,
  ...passwordRoutes,
  ...deletionRoutes,
  ...profileRoutes,
  ...photoRoutes,
  ...noticeRoutes,
  ...shopRoutes,
  ...placeRoutes,
  ...serviceRoutes,
  ...availabilityRoutes,
  ...slotRoutes,
  ...bookingRoutes,
  ...appointmentRoutes,
  ...customerRoutes,
  ...inviteRoutes,
  ...discoveryRoutes,
  ...pointsRoutes,
  ...pointsProgramRoutes,
};
