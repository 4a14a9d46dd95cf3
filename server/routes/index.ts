import { appointmentRoutes } from './appointments';
import { signInRoutes } from './auth';
import { availabilityRoutes } from './availability';
import { bookRoutes } from './book';
import { credentialRoutes } from './credentials';
import { customerRoutes } from './customers';
import { discoveryRoutes } from './discovery';
import { feedRoutes } from './feeds';
import { inviteRoutes } from './invites';
import { mailedLinkRoutes } from './mailed-links';
import { noticeRoutes } from './notices';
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
import { teamRoutes } from './team';
import { transferRoutes } from './transfers';
import { visitorRoutes } from './visitors';
import { waitlistRoutes } from './waitlist';

export const routes: Routes = {
  ...systemRoutes,
  ...signInRoutes,
  ...mailedLinkRoutes,
  ...credentialRoutes,
  ...feedRoutes,
  ...profileRoutes,
  ...photoRoutes,
  ...noticeRoutes,
  ...shopRoutes,
  ...placeRoutes,
  ...serviceRoutes,
  ...availabilityRoutes,
  ...slotRoutes,
  ...bookRoutes,
  ...teamRoutes,
  ...waitlistRoutes,
  ...visitorRoutes,
  ...transferRoutes,
  ...appointmentRoutes,
  ...customerRoutes,
  ...inviteRoutes,
  ...discoveryRoutes,
  ...pointsRoutes,
  ...pointsProgramRoutes,
};
