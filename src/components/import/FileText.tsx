import type { ReactElement } from 'react';

import { Text } from '../ui/Text';

export function FileName({ name }: { name: string }): ReactElement {
  return (
    <Text type="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
      {name}
    </Text>
  );
}

interface FileErrorProps {
  cause: string;
  remedy: string;
}

export function FileError({ cause, remedy }: FileErrorProps): ReactElement {
  return (
    <>
      <Text type="small" colour="error" role="alert">
        {cause}
      </Text>
      <Text type="small" colour="quiet">
        {remedy}
      </Text>
    </>
  );
}
