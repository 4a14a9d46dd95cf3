import type { ReactElement } from 'react';
import { LinkedStack, Stack, type Paths } from '../navigation';
import { MAIL_PATHS, mailRoutes } from './mail-layout';
import { RoleChoice } from './role-choice';
import { SignIn } from './sign-in';
import { SignUp } from './sign-up';
import { Welcome } from './welcome';

const SIGNED_OUT_PATHS: Paths = {
  initialRouteName: 'Welcome',
  screens: { ...MAIL_PATHS, Welcome: '', SignUp: 'sign-up', SignIn: 'sign-in' },
};

const NEWCOMER_PATHS: Paths = {
  initialRouteName: 'RoleChoice',
  screens: { ...MAIL_PATHS, RoleChoice: 'role' },
};

export function SignedOutLayout(): ReactElement {
  return (
    <LinkedStack paths={SIGNED_OUT_PATHS} holdsLinks>
      <Stack.Screen name="Welcome" component={Welcome} />
      <Stack.Screen name="SignUp" component={SignUp} />
      <Stack.Screen name="SignIn" component={SignIn} />
      {mailRoutes}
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
