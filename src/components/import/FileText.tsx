import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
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
  useAnnouncement(`${cause} ${remedy}`);
  return (
    <>
      <Text type="small" colour="error">
        {cause}
      </Text>
      <Text type="small" colour="quiet">
        {remedy}
      </Text>
    </>
  );
}
