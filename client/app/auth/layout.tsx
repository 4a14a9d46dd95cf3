import type { ReactElement } from 'react';
import { VISITOR_PATHS, visitorRoutes } from '@/app/visitor/public-routes';
import { LinkedStack, type Paths, Stack } from '../navigation';
import { MAIL_PATHS, mailRoutes } from './mail-layout';
import { RoleChoice } from './role-choice';
import { Welcome } from './welcome';

const SIGNED_OUT_PATHS: Paths = {
  initialRouteName: 'Welcome',
  screens: { ...VISITOR_PATHS, Welcome: '' },
};

const NEWCOMER_PATHS: Paths = {
  initialRouteName: 'RoleChoice',
  screens: { ...MAIL_PATHS, RoleChoice: 'role' },
};

export function SignedOutLayout(): ReactElement {
  return (
    <LinkedStack paths={SIGNED_OUT_PATHS} holdsLinks>
      <Stack.Screen name="Welcome" component={Welcome} />
      {visitorRoutes}
    </LinkedStack>
  );
}

/** For an account that has yet to choose its role. */
export function NewcomerLayout(): ReactElement {
  return (
    <LinkedStack paths={NEWCOMER_PATHS} holdsLinks>
      <Stack.Screen name="RoleChoice" component={RoleChoice} />
      {mailRoutes}
    </LinkedStack>
  );
}
