import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Page } from '@/components/ui/page';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { styles } from './auth-page-styles';

interface Props {
  title: string;
  hint: string;
  children: ReactNode;
}

export function AuthPage({ title, hint, children }: Props): ReactElement {
  return (
    <Page>
      <View style={styles.form}>
        <Column gap="sm" style={styles.heading}>
          <Text variant="display" centered>
            {title}
          </Text>
          <Text color="muted" centered>
            {hint}
          </Text>
        </Column>
        {children}
      </View>
    </Page>
  );
}
