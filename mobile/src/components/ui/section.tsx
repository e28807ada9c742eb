import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button, type ButtonProps } from './button';
import { Column, Inline } from './layout';
import { Text } from './text';

type Props = { title: string; action?: Pick<ButtonProps, 'label' | 'onPress'> | false; children: ReactNode };

export function Section({ title, action, children }: Props) {
  return (
    <Column gap="md">
      <Inline>
        <Text variant="heading" role="heading" aria-level={2} grow>
          {title}
        </Text>
        {action && <Button kind="quiet" style={styles.action} {...action} />}
      </Inline>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ action: { marginVertical: -space.md, marginRight: -space.md } });
